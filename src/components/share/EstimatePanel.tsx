import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_MAIL_BYTES } from '../../constants/share';
import type { Compression, ShareEstimate } from '../../types/share';
import { Banner } from '../ui/Banner';
import { EstimateCard } from './EstimateCard';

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
      <EstimateCard estimate={estimate} />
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
