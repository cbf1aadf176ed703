import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDressingCount, formatDressingName } from '../../domain/labels';
import { useDressingStatuses } from '../../state/useDressingStatuses';
import type { DressingStatus } from '../../types/dressing';
import { Banner } from '../ui/Banner';

const MAX_LISTED_TYPES = 3;

/** Home's notice of the types that are low, which opens Dressings. */
export function LowStockNotice(): ReactNode {
  const { t } = useTranslation();
  const lowStatuses = useDressingStatuses().data?.filter((status) => status.isLow) ?? [];
  if (lowStatuses.length === 0) return null;

  function formatLine(status: DressingStatus): string {
    const amount = formatDressingCount(status.stock, status.unit);
    const remaining =
      status.stock === 0 ? t('dressings.outOfStock') : t('dressings.notice.remaining', { amount });
    return `${formatDressingName(status)}\u3000${remaining}`;
  }

  const lines = lowStatuses.slice(0, MAX_LISTED_TYPES).map(formatLine);
  const unlistedCount = lowStatuses.length - lines.length;
  if (unlistedCount > 0) lines.push(t('dressings.notice.others', { typeCount: unlistedCount }));

  return (
    <Banner
      title={t('dressings.notice.title')}
      message={lines.join('\n')}
      onPress={() => router.navigate('/dressings')}
    />
  );
}
