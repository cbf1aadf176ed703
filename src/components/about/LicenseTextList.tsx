import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { LICENSE_TEXTS } from '../../constants/licenseTexts';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** Joins the source's hard-wrapped lines, so that each paragraph wraps at the screen's width. */
function splitParagraphs(text: string): string[] {
  return text
    .trim()
    .split('\n\n')
    .map((paragraph) => paragraph.replaceAll('\n', ' '));
}

/** A row for each licence, which expands to its full text. */
export function LicenseTextList(): ReactElement {
  const [expandedName, setExpandedName] = useState<string | null>(null);
  return (
    <Card variant="list">
      {Object.entries(LICENSE_TEXTS).map(([name, text]) => (
        <View key={name}>
          <ListRow
            icon="document-text-outline"
            label={name}
            isExpanded={name === expandedName}
            onPress={() => setExpandedName(name === expandedName ? null : name)}
          />
          {name === expandedName &&
            splitParagraphs(text).map((paragraph) => (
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
