import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_MAIL_BYTES } from '../../constants/share';
import { formatMegabytes } from '../../domain/reportSize';
import type { Compression, ShareEstimate } from '../../types/share';
import { Banner } from '../ui/Banner';
import { FileSizeCard } from '../ui/FileSizeCard';

interface EstimatePanelProps {
  estimate: ShareEstimate;
  compression: Compression;
}

/** The estimate, with a suggestion if it is too large for mail, or a notice of an empty period. */
export function EstimatePanel({ estimate, compression }: EstimatePanelProps): ReactElement {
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
  return (
    <>
      <FileSizeCard
        caption={t('share.estimate.title')}
        size={{ value: formatMegabytes(estimate.bytes), unit: t('share.megabytes') }}
        counts={{ records: estimate.recordCount, photos: estimate.photoCount }}
      />
      {estimate.bytes > MAX_MAIL_BYTES && (
        <Banner
          title={t('share.estimate.oversizeTitle')}
          message={t(
            compression === 'strong'
              ? 'share.estimate.oversizeAtStrong'
              : 'share.estimate.oversize',
          )}
        />
      )}
    </>
  );
}
