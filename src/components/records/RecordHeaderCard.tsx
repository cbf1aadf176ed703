import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BODY_VIEWS } from '../../constants/bodyMap';
import { SPACING } from '../../constants/layout';
import { formatDateWithWeekday, formatTime } from '../../domain/dateFormat';
import { formatBodySites } from '../../domain/labels';
import { toWallTime } from '../../domain/time';
import { useColors } from '../../state/theme';
import { useToday } from '../../state/time';
import type { CareRecord } from '../../types/record';
import { BodyFigure } from '../bodyMap/BodyFigure';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { WrapRow } from '../ui/WrapRow';
import { PainBadge } from './PainBadge';

/** A record's time, sites and pain, with a link to each site's history. */
export function RecordHeaderCard({ record }: { record: CareRecord }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const { recordedAt, bodySites, painLevel } = record;
  return (
    <Card variant="list">
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="controlStrong" color="textSecondary">
            {formatDateWithWeekday(recordedAt.localDate, today) +
              formatTime(toWallTime(recordedAt))}
          </AppText>
          <AppText variant={bodySites.length > 2 ? 'sectionTitle' : 'screenTitle'} role="heading">
            {formatBodySites(bodySites)}
          </AppText>
          <WrapRow>
            <PainBadge level={painLevel} />
            <AppText variant="control">{t(`symptoms.levels.${painLevel}`)}</AppText>
          </WrapRow>
        </View>
        <View style={styles.figures}>
          {BODY_VIEWS.map((view) => (
            <BodyFigure
              key={view}
              view={view}
              height={116}
              getFill={(site) => (bodySites.includes(site) ? colors.accent : undefined)}
            />
          ))}
        </View>
      </View>
      {bodySites.map((site) => (
        <ListRow
          key={site}
          label={t('siteHistory.title', { site: t(`body.sites.${site}`) })}
          icon="analytics-outline"
          onPress={() => router.navigate(`/sites/${site}`)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  text: { flex: 1, minWidth: 170, gap: SPACING.sm },
  figures: { flexDirection: 'row' },
});
