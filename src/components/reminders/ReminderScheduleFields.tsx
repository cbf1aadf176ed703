import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LEAD_MINUTES, REPEAT_INTERVALS } from '../../constants/reminders';
import { formatDateWithWeekday, formatTime } from '../../domain/dateFormat';
import { useToday } from '../../state/time';
import type { ReminderInput } from '../../types/reminder';
import { CardRow } from '../ui/CardRow';
import { DateTimeDialog } from '../ui/DateTimeDialog';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { NotificationTimingNotice } from './NotificationTimingNotice';

/** The four labels do not fit on one line of a phone, so the long first one has its own. */
const LEAD_TIME_ROWS = [LEAD_MINUTES.slice(0, 1), LEAD_MINUTES.slice(1)];

interface ReminderScheduleFieldsProps {
  values: ReminderInput;
  onChange: (changes: Partial<ReminderInput>) => void;
}

/** When a reminder is due, how it repeats and when it notifies. */
export function ReminderScheduleFields({
  values,
  onChange,
}: ReminderScheduleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { dueAt, repeatInterval, leadMinutes } = values;

  return (
    <>
      <Section
        title={t('reminders.form.dueAt')}
        accessory={repeatInterval !== 'none' && t('reminders.form.repeatsFrom')}
      >
        <CardRow
          icon="calendar-outline"
          label={t('reminders.form.changeDueAt')}
          value={formatDateWithWeekday(dueAt.localDate, today) + formatTime(dueAt)}
          onPress={() => setIsDialogOpen(true)}
        />
        <SegmentedControl
          options={REPEAT_INTERVALS.map((value) => ({
            value,
            label: t(`reminders.repeatIntervals.${value}`),
          }))}
          value={repeatInterval}
          onChange={(value) => onChange({ repeatInterval: value })}
        />
      </Section>
      <Section title={t('reminders.form.leadTime')}>
        {LEAD_TIME_ROWS.map((row) => (
          <SegmentedControl
            key={row[0]}
            options={row.map((value) => ({
              value,
              label: t(`reminders.leadTimes.minutes${value}`),
            }))}
            value={leadMinutes}
            onChange={(value) => onChange({ leadMinutes: value })}
          />
        ))}
        <NotificationTimingNotice values={values} />
      </Section>
      {isDialogOpen && (
        <DateTimeDialog
          title={t('reminders.form.dialogTitle')}
          initialValue={dueAt}
          onConfirm={(value) => {
            onChange({ dueAt: value });
            setIsDialogOpen(false);
          }}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
