import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COMPRESSIONS } from '../../constants/share';
import { formatInteger } from '../../domain/labels';
import { useShareEstimate } from '../../state/share/useShareEstimate';
import type { ShareForm } from '../../state/share/useShareForm';
import { Card } from '../ui/Card';
import { QueryContent } from '../ui/QueryContent';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { FileSizeCard } from '../ui/FileSizeCard';
import { EstimatePanel } from './EstimatePanel';
import { PeriodSection } from './PeriodSection';
import { RecipientField } from './RecipientField';

const SKELETON_HEIGHTS = [92, 170, 96, 84];

/** The options of a report, with the size that they give. */
export function ShareFields({ form }: { form: ShareForm }): ReactElement {
  const { t } = useTranslation();
  const { options, changeContent } = form;
  const estimateQuery = useShareEstimate(options);
  return (
    <QueryContent query={estimateQuery} skeletonHeights={SKELETON_HEIGHTS}>
      {(estimate) => (
        <ScrollContent>
          <PeriodSection form={form} />
          <Card variant="list">
            <SwitchRow
              label={t('share.photos.include')}
              isOn={options.includesPhotos}
              onChange={(includesPhotos) => changeContent({ includesPhotos })}
            />
            {options.includesPhotos && estimate.sensitivePhotoCount > 0 && (
              <SwitchRow
                label={t('share.photos.includeSensitive')}
                description={t('share.photos.sensitiveDescription', {
                  photos: formatInteger(estimate.sensitivePhotoCount),
                })}
                isOn={options.includesSensitivePhotos}
                onChange={(includesSensitivePhotos) => changeContent({ includesSensitivePhotos })}
              />
            )}
          </Card>
          {options.includesPhotos && (
            <Section title={t('share.compression.title')}>
              <SegmentedControl
                options={COMPRESSIONS.map((value) => ({
                  value,
                  label: t(`share.compression.${value}`),
                }))}
                value={options.compression}
                onChange={(compression) => changeContent({ compression })}
              />
            </Section>
          )}
          {form.periodError ? (
            <FileSizeCard
              caption={t('share.estimate.title')}
              size={{ value: t('share.estimate.unknown') }}
            />
          ) : (
            <EstimatePanel estimate={estimate} compression={options.compression} />
          )}
          <RecipientField form={form} />
        </ScrollContent>
      )}
    </QueryContent>
  );
}
