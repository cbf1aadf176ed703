import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_MAIL_BYTES } from '../../constants/share';
import type { Compression, ShareEstimate } from '../../types/share';
import { Banner } from '../ui/Banner';

interface EstimateNoticeProps {
  estimate: ShareEstimate;
  compression: Compression;
}

/** Says, before the user sends, that the period is empty or that the PDF is too large for mail. */
export function EstimateNotice({ estimate, compression }: EstimateNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (estimate.recordCount === 0) {
    return (
      <Banner
        tone="neutral"
        icon="calendar-clear-outline"
        title={t('share.empty.title')}
        message={t('share.empty.message')}
      />
    );
  }
  if (estimate.bytes <= MAX_MAIL_BYTES) return null;
  return (
    <Banner
      title={t('share.estimate.oversizeTitle')}
      message={t(
        compression === 'strong' ? 'share.estimate.oversizeAtStrong' : 'share.estimate.oversize',
      )}
    />
  );
}
