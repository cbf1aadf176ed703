import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PART_COUNT } from '../../constants/share';
import { listOversizeChoices } from '../../domain/oversizeChoices';
import { formatMegabytes } from '../../domain/reportSize';
import type { ShareFlow } from '../../state/share/useShareFlow';
import type { ContentOptions } from '../../state/share/useShareOptions';
import type { ReportPart } from '../../types/report';
import type { OversizeStep } from '../../types/shareStep';
import { Banner } from '../ui/Banner';
import { CardRow } from '../ui/CardRow';
import { ScrollContent } from '../ui/ScrollContent';
import { StepHeading } from './StepHeading';

interface OversizeChoiceListProps {
  step: OversizeStep;
  flow: ShareFlow;
  onChangeContent: (changes: Partial<ContentOptions>) => void;
}

/** The step that offers, one tap each, the ways to send a PDF over 10 MB. */
export function OversizeChoiceList({
  step,
  flow,
  onChangeContent,
}: OversizeChoiceListProps): ReactElement {
  const { t } = useTranslation();
  const { job, part, isRendered } = step;
  const { strongBytes, canOmitPhotos, parts, refusedPartCount, canSendWhole } =
    listOversizeChoices(step);
  const size = formatMegabytes(step.bytes);
  const title =
    part.partCount > 1
      ? t('share.oversize.renderedPartTitle', { size, partNumber: part.partNumber })
      : t(isRendered ? 'share.oversize.renderedTitle' : 'share.oversize.estimatedTitle', { size });

  function restartWith(changes: Partial<ContentOptions>): void {
    onChangeContent(changes);
    flow.startSharing({ ...job.request, options: { ...job.request.options, ...changes } });
  }

  function sendInParts(plannedParts: ReportPart[]): void {
    const [firstPart] = plannedParts;
    if (!firstPart) return;
    flow.sendPart({ job: { ...job, parts: plannedParts }, part: firstPart, allowsOversize: false });
  }

  return (
    <ScrollContent>
      <StepHeading icon="documents-outline" title={title} message={t('share.oversize.message')} />
      {refusedPartCount !== null && (
        <Banner
          title={t('share.oversize.tooManyPartsTitle', { limit: MAX_PART_COUNT })}
          message={t('share.oversize.tooManyParts', { partCount: refusedPartCount })}
        />
      )}
      {strongBytes !== null && (
        <CardRow
          icon="contract-outline"
          label={t('share.oversize.compress')}
          value={t('share.approximateSize', { size: formatMegabytes(strongBytes) })}
          description={t('share.oversize.compressDescription')}
          onPress={() => restartWith({ compression: 'strong' })}
        />
      )}
      {canOmitPhotos && (
        <CardRow
          icon="document-text-outline"
          label={t('share.oversize.omitPhotos')}
          description={t('share.oversize.omitPhotosDescription')}
          onPress={() => restartWith({ includesPhotos: false })}
        />
      )}
      {parts && (
        <CardRow
          icon="copy-outline"
          label={t('share.oversize.split')}
          value={t('share.oversize.partCount', { partCount: parts.length })}
          description={t('share.oversize.splitDescription')}
          onPress={() => sendInParts(parts)}
        />
      )}
      {canSendWhole && (
        <CardRow
          icon="paper-plane-outline"
          label={t('share.oversize.sendWhole')}
          value={t(isRendered ? 'share.size' : 'share.approximateSize', { size })}
          description={t('share.oversize.sendWholeDescription')}
          onPress={() => flow.sendPart({ job, part, allowsOversize: true })}
        />
      )}
    </ScrollContent>
  );
}
