import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatDateTime } from '../../domain/dateFormat';
import { formatDressingCount, formatDressingName } from '../../domain/labels';
import { toWallTime, toZonedTime } from '../../domain/time';
import { useDependencies } from '../../state/dependencies';
import { useToday } from '../../state/time';
import type { CareRecord } from '../../types/record';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { Tag } from '../ui/Tag';
import { WrapRow } from '../ui/WrapRow';
import { RecordHeaderCard } from './RecordHeaderCard';
import { RecordPhotos } from './RecordPhotos';

/** Every field of a record. A field that was left empty has no section. */
export function RecordDetails({ record }: { record: CareRecord }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const today = useToday();
  const { note, itchLevel, skinConditions, dressingUses, createdAt, updatedAt } = record;
  return (
    <ScrollContent>
      <RecordHeaderCard record={record} />
      {record.photos.length > 0 && <RecordPhotos record={record} />}
      {note !== '' && (
        <Section title={t('records.detail.note')}>
          <Card>
            <AppText selectable>{note}</AppText>
          </Card>
        </Section>
      )}
      {(itchLevel !== null || skinConditions.length > 0) && (
        <Section title={t('records.detail.symptoms')}>
          <Card>
            {itchLevel !== null && (
              <WrapRow>
                <AppText variant="bodyStrong">{t('symptoms.itch', { level: itchLevel })}</AppText>
                <AppText variant="control" color="textSecondary">
                  {t(`symptoms.levels.${itchLevel}`)}
                </AppText>
              </WrapRow>
            )}
            {skinConditions.length > 0 && (
              <WrapRow>
                {skinConditions.map((condition) => (
                  <Tag
                    key={condition}
                    text={t(`symptoms.skinConditions.${condition}`)}
                    color="text"
                  />
                ))}
              </WrapRow>
            )}
          </Card>
        </Section>
      )}
      {dressingUses.length > 0 && (
        <Section title={t('records.detail.dressings')}>
          <Card variant="list">
            {dressingUses.map((use) => (
              <WrapRow key={use.dressingTypeId} style={styles.dressing}>
                <AppText>{formatDressingName(use)}</AppText>
                <AppText variant="bodyStrong">{formatDressingCount(use.count, use.unit)}</AppText>
              </WrapRow>
            ))}
          </Card>
        </Section>
      )}
      {updatedAt !== createdAt && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('records.detail.updatedAt', {
            dateTime: formatDateTime(toWallTime(toZonedTime(updatedAt, clock)), today),
          })}
        </AppText>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  dressing: { justifyContent: 'space-between', paddingVertical: SPACING.lg },
});
