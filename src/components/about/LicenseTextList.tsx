import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { LICENSES, type LicenseId } from '../../constants/licenseTexts';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const LICENSE_IDS: readonly LicenseId[] = ['mit', 'ofl'];

/** Joins the source's hard-wrapped lines, so that each paragraph wraps at the screen's width. */
function splitParagraphs(text: string): string[] {
  return text
    .trim()
    .split('\n\n')
    .map((paragraph) => paragraph.replaceAll('\n', ' '));
}

/** A row for each licence, which expands to its full text. */
export function LicenseTextList(): ReactElement {
  const { t } = useTranslation();
  const [expandedId, setExpandedId] = useState<LicenseId | null>(null);
  return (
    <Card variant="list">
      {LICENSE_IDS.map((id) => (
        <View key={id}>
          <ListRow
            icon="document-text-outline"
            label={t(`about.licenses.labels.${id}`)}
            isExpanded={id === expandedId}
            onPress={() => setExpandedId(id === expandedId ? null : id)}
          />
          {id === expandedId &&
            splitParagraphs(LICENSES[id].text).map((paragraph) => (
              <AppText
                key={paragraph}
                variant="caption"
                color="textSecondary"
                style={styles.paragraph}
              >
                {paragraph}
              </AppText>
            ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  paragraph: { marginBottom: SPACING.md },
});
