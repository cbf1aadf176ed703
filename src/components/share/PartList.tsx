import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatInteger } from '../../domain/labels';
import { formatMegabytes } from '../../domain/reportSize';
import { formatPeriod, getRecordsPeriod } from '../../domain/sharePeriod';
import type { ReportPart } from '../../types/report';
import type { DeliveredStep } from '../../types/shareStep';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Tag } from '../ui/Tag';

function PartRow({ part, step }: { part: ReportPart; step: DeliveredStep }): ReactElement {
  const { t } = useTranslation();
  const { partNumber, partCount, records } = part;
  const isSplit = partCount > 1;
  const isCurrent = partNumber === step.part.partNumber;
  const period = isSplit ? getRecordsPeriod(records) : step.job.request.options.period;
  const photoCount = records.reduce((sum, record) => sum + record.photos.length, 0);
  const counts = [
    t('common.recordTotal', { total: formatInteger(records.length) }),
    t('common.photoTotal', { total: formatInteger(photoCount) }),
  ];
  return (
    <View accessible style={styles.row}>
      <IconTile
        name="document-text-outline"
        color={isCurrent ? 'onAccent' : 'accent'}
        fill={isCurrent ? 'accent' : 'inset'}
      />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong">
            {isSplit ? t('share.delivery.part', { partNumber }) : t('report.title')}
          </AppText>
          {isCurrent && <Tag text={t('share.size', { size: formatMegabytes(step.bytes) })} />}
          {partNumber > step.part.partNumber && (
            <Tag text={t('share.delivery.pending')} color="warning" fill="warningFill" />
          )}
        </View>
        <AppText variant="caption" color="textSecondary">
          {formatPeriod(period)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {counts.join(t('common.listSeparator'))}
        </AppText>
      </View>
    </View>
  );
}

/** The files of a report: the one just handed off, and those still to send. */
export function PartList({ step }: { step: DeliveredStep }): ReactElement {
  return (
    <Card variant="list">
      {step.job.parts.slice(step.part.partNumber - 1).map((part) => (
        <PartRow key={part.partNumber} part={part} step={step} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
