import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ScrollContent } from '../ui/ScrollContent';

const STEPS = [
  { name: 'pick', icon: 'folder-open-outline' },
  { name: 'review', icon: 'list-outline' },
  { name: 'replace', icon: 'swap-horizontal-outline' },
] as const;

/** Explains the three steps of a restore before a file is picked. */
export function RestoreIntroduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="download-outline"
        title={t('backup.restoreTitle')}
        message={t('backup.restore.startMessage')}
      />
      <Card variant="list">
        {STEPS.map(({ name, icon }, index) => (
          <View key={name} style={styles.step}>
            <IconTile name={icon} />
            <View style={styles.text}>
              <AppText variant="bodyStrong">
                {`${index + 1}. ${t(`backup.restore.steps.${name}.title`)}`}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {t(`backup.restore.steps.${name}.message`)}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
