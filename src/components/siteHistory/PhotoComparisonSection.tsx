import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatInteger } from '../../domain/labels';
import { computeSharedAspectRatio } from '../../domain/photoFrame';
import { countDaysBetween } from '../../domain/time';
import type { PhotoComparison } from '../../services/photoComparison';
import { updateComparison } from '../../state/siteHistory';
import type { BodySite } from '../../types/bodySite';
import type { ComparisonSlot } from '../../types/siteHistory';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Tag } from '../ui/Tag';
import { ComparedPhoto } from './ComparedPhoto';
import { EmptyPhotoSlot } from './EmptyPhotoSlot';
import { NoPhotoState } from './NoPhotoState';

const SLOTS: readonly ComparisonSlot[] = ['older', 'newer'];

interface PhotoComparisonSectionProps {
  bodySite: BodySite;
  comparison: PhotoComparison;
  photoCount: number;
}

/** Two photos of a site side by side, with the days between them. */
export function PhotoComparisonSection({
  bodySite,
  comparison,
  photoCount,
}: PhotoComparisonSectionProps): ReactElement {
  const { t } = useTranslation();
  const title = t('siteHistory.comparison.title');
  if (!comparison) {
    return (
      <Section title={title}>
        <Card>
          <NoPhotoState size="compact" />
        </Card>
      </Section>
    );
  }

  const { older, newer } = comparison;
  const aspectRatio = computeSharedAspectRatio(older, newer);
  if (photoCount === 1) {
    return (
      <Section title={title}>
        <Card style={[styles.card, styles.row]}>
          <ComparedPhoto
            label={t('siteHistory.comparison.only')}
            photo={older}
            bodySite={bodySite}
            aspectRatio={aspectRatio}
          />
          <EmptyPhotoSlot />
        </Card>
      </Section>
    );
  }

  function openPicker(slot: ComparisonSlot): void {
    // The photos may have swapped sides to stay in date order, so store what is on screen.
    updateComparison(bodySite, { older: older.id, newer: newer.id });
    router.navigate(`/sites/${bodySite}/pick-photo?slot=${slot}`);
  }

  const dayCount = Math.abs(countDaysBetween(older.takenAt.localDate, newer.takenAt.localDate));
  const interval =
    dayCount === 0
      ? t('siteHistory.comparison.sameDay')
      : t('siteHistory.comparison.interval', { days: formatInteger(dayCount) });
  return (
    <Section title={title} accessory={<Tag text={interval} />}>
      <Card style={styles.card}>
        <View style={styles.row}>
          {SLOTS.map((slot) => (
            <ComparedPhoto
              key={slot}
              label={t(`siteHistory.comparison.${slot}`)}
              photo={comparison[slot]}
              bodySite={bodySite}
              aspectRatio={aspectRatio}
            />
          ))}
        </View>
        <ButtonRow>
          {SLOTS.map((slot) => (
            <Button
              key={slot}
              label={t(`siteHistory.comparison.pick.${slot}`)}
              variant="secondary"
              onPress={() => openPicker(slot)}
            />
          ))}
        </ButtonRow>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  row: { flexDirection: 'row', gap: 10 },
});
