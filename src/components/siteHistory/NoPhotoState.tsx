import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';

/** Says that a site has no photo to compare. */
export function NoPhotoState({ size }: { size: 'full' | 'compact' }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      size={size}
      icon="camera-outline"
      title={t('siteHistory.comparison.noPhotoTitle')}
      message={t('siteHistory.comparison.noPhotoMessage')}
    />
  );
}
