import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatInteger } from '../../domain/labels';
import { Banner } from '../ui/Banner';

interface MissingPhotosNoticeProps {
  photoCount: number;
  operation: 'backup' | 'restore';
}

/** Says how many photos have no file. It renders nothing if there are none. */
export function MissingPhotosNotice({
  photoCount,
  operation,
}: MissingPhotosNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (photoCount === 0) return null;
  return (
    <Banner
      tone="neutral"
      icon="image-outline"
      title={t('backup.missingPhotos.title', { total: formatInteger(photoCount) })}
      message={t(`backup.missingPhotos.${operation}`)}
    />
  );
}
