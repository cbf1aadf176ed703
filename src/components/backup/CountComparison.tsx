import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatInteger } from '../../domain/labels';
import type { DataCounts } from '../../types/backup';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';

const COUNT_NAMES = ['records', 'photos', 'doses', 'dressingTypes', 'reminders'] as const;
const ARROW_SIZE = 16;

interface CountComparisonProps {
  currentCounts: DataCounts;
  backupCounts: DataCounts;
}

/** The device's counts beside a backup's. A count that a restore would lower is highlighted. */
export function CountComparison({
  currentCounts,
  backupCounts,
}: CountComparisonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="list">
      <View style={[styles.row, styles.header]} aria-hidden>
        <View style={styles.values}>
          <AppText variant="caption" color="textSecondary">
            {t('backup.review.currentColumn')}
          </AppText>
          <Icon name="arrow-forward" size={ARROW_SIZE} color="textSecondary" />
          <View style={styles.backupCell}>
            <AppText variant="captionStrong" color="accent">
              {t('backup.review.backupColumn')}
            </AppText>
          </View>
        </View>
      </View>
      {COUNT_NAMES.map((countName) => {
        const name = t(`backup.review.counts.${countName}.name`);
        const unit = t(`backup.review.counts.${countName}.unit`);
        const current = formatInteger(currentCounts[countName]) + unit;
        const backupValue = formatInteger(backupCounts[countName]);
        const isLower = backupCounts[countName] < currentCounts[countName];
        return (
          <View
            key={countName}
            accessible
            aria-label={t('backup.review.rowLabel', { name, current, backup: backupValue + unit })}
            style={styles.row}
          >
            <AppText variant="bodyStrong" style={styles.name}>
              {name}
            </AppText>
            <View style={styles.values}>
              <AppText variant="control" color="textSecondary">
                {current}
              </AppText>
              <Icon name="arrow-forward" size={ARROW_SIZE} color="textSecondary" />
              <View style={styles.backupCell}>
                <Figure
                  size="headline"
                  value={backupValue}
                  unit={unit}
                  color={isLower ? 'danger' : 'text'}
                />
              </View>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: 10,
  },
  header: { paddingTop: SPACING.md },
  name: { flexGrow: 1 },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    maxWidth: '100%',
  },
  backupCell: { alignItems: 'flex-end', minWidth: 88 },
});
