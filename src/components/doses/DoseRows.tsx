import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTime } from '../../domain/dateFormat';
import { assignUniqueLabels } from '../../domain/labels';
import { toWallTime } from '../../domain/time';
import type { DoseLog } from '../../types/dose';
import { CardRow } from '../ui/CardRow';
import { IconTile } from '../ui/IconTile';

/** The rows of one day's doses, each of which opens its form. The parent sets the gap. */
export function DoseRows({ doses }: { doses: readonly DoseLog[] }): ReactNode {
  const { t } = useTranslation();
  const rows = assignUniqueLabels(doses, ({ givenAt }) =>
    t('doses.rowTitle', { time: formatTime(toWallTime(givenAt)) }),
  );
  return rows.map(({ item, label }) => (
    <CardRow
      key={item.id}
      label={label}
      description={item.note}
      leading={<IconTile name="water" color="dose" fill="doseFill" />}
      onPress={() => router.navigate(`/dose-form?id=${item.id}`)}
    />
  ));
}
