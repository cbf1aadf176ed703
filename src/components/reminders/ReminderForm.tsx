import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '../../constants/layout';
import { REMINDER_KINDS } from '../../constants/reminders';
import { useReminderForm } from '../../state/useReminderForm';
import type { ReminderInput } from '../../types/reminder';
import { Button } from '../ui/Button';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StackScreen } from '../ui/StackScreen';
import { ReminderScheduleFields } from './ReminderScheduleFields';
import { ReminderTitleField } from './ReminderTitleField';

interface ReminderFormProps {
  /** Null for a new reminder. */
  id: number | null;
  initialValues: ReminderInput;
}

/** The screen that adds, edits or deletes a reminder. */
export function ReminderForm({ id, initialValues }: ReminderFormProps): ReactElement {
  const { t } = useTranslation();
  const { values, titleError, isSaving, changeValues, submitForm, requestDeletion } =
    useReminderForm(id, initialValues);

  return (
    <StackScreen
      title={t(id === null ? 'reminders.form.addTitle' : 'reminders.form.editTitle')}
      footer={
        <Button label={t('common.save')} size="large" isBusy={isSaving} onPress={submitForm} />
      }
    >
      <ScrollContent>
        <ReminderTitleField title={values.title} error={titleError} onChange={changeValues} />
        <Section title={t('reminders.form.kind')}>
          <SegmentedControl
            options={REMINDER_KINDS.map((value) => ({
              value,
              label: t(`reminders.kinds.${value}`),
            }))}
            value={values.kind}
            onChange={(kind) => changeValues({ kind })}
          />
        </Section>
        <ReminderScheduleFields values={values} onChange={changeValues} />
        {id !== null && (
          <Button
            label={t('common.delete')}
            variant="danger"
            icon="trash-outline"
            style={{ marginTop: SPACING.sm }}
            onPress={() => requestDeletion(id)}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
