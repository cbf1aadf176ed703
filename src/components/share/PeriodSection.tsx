import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatFullDate } from '../../domain/dateFormat';
import type { ShareForm } from '../../state/share/useShareForm';
import type { Period } from '../../types/time';
import { BodySiteDialog } from '../bodyMap/BodySiteDialog';
import { Card } from '../ui/Card';
import { DateTimeDialog } from '../ui/DateTimeDialog';
import { FieldError } from '../ui/FieldError';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

const DATE_FIELDS: readonly (keyof Period)[] = ['startDate', 'endDate'];

/** Chooses the records of a report: the period, and optionally one site. */
export function PeriodSection({ form }: { form: ShareForm }): ReactElement {
  const { t } = useTranslation();
  const [openField, setOpenField] = useState<keyof Period | 'bodySite' | null>(null);
  const { period, bodySite } = form.options;
  const closeDialog = (): void => setOpenField(null);
  return (
    <Section title={t('share.period.title')}>
      <SegmentedControl
        options={form.availablePresets.map((value) => ({
          value,
          label: t(`share.period.presets.${value}`),
        }))}
        value={form.selectedPreset}
        onChange={form.selectPeriod}
      />
      <FieldError error={form.periodError} />
      <Card variant="list">
        {DATE_FIELDS.map((field) => (
          <ListRow
            key={field}
            label={t(`share.period.${field}`)}
            value={formatFullDate(period[field])}
            onPress={() => setOpenField(field)}
          />
        ))}
        <ListRow
          label={t('share.siteFilter')}
          value={bodySite ? t(`body.sites.${bodySite}`) : t('records.allSites')}
          description={bodySite ? t('share.siteFilterDescription') : undefined}
          onPress={() => setOpenField('bodySite')}
        />
      </Card>
      {openField === 'bodySite' && (
        <BodySiteDialog
          title={t('share.siteFilter')}
          value={bodySite}
          onSelect={(site) => {
            form.selectSite(site);
            closeDialog();
          }}
          onCancel={closeDialog}
        />
      )}
      {openField !== null && openField !== 'bodySite' && (
        <DateTimeDialog
          title={t(`share.period.${openField}`)}
          initialValue={{ localDate: period[openField], minuteOfDay: 0 }}
          hasTime={false}
          onConfirm={({ localDate }) => {
            form.selectPeriod({ ...period, [openField]: localDate });
            closeDialog();
          }}
          onCancel={closeDialog}
        />
      )}
    </Section>
  );
}
