import { useState } from 'react';

import { ReminderFormSchema } from '../domain/reminderForm';
import { parseForm } from '../domain/validation';
import { t } from '../i18n';
import { removeReminder, saveReminder } from '../services/reminders';
import type { ReminderInput } from '../types/reminder';
import { confirmDeletion, showMessage } from './dialog';
import { useServiceMutation } from './queries';
import { showToast } from './toast';
import { useAction } from './useAction';
import { useFieldErrors, type FieldErrorState } from './useFieldErrors';
import { useLeaveGuard } from './useLeaveGuard';

interface ReminderFormState {
  values: ReminderInput;
  titleError: FieldErrorState | undefined;
  isSaving: boolean;
  changeValues: (changes: Partial<ReminderInput>) => void;
  submitForm: () => void;
  requestDeletion: (reminderId: number) => void;
}

/** Holds the values of the reminder with `id`, or of a new reminder if `id` is null. */
export function useReminderForm(
  id: number | null,
  initialValues: ReminderInput,
): ReminderFormState {
  const [values, setValues] = useState(initialValues);
  const { errors, showErrors, clearError } = useFieldErrors<'title'>();
  const leaveScreen = useLeaveGuard(JSON.stringify(values) !== JSON.stringify(initialValues));
  const runSave = useServiceMutation(saveReminder);
  const runRemove = useServiceMutation(removeReminder);

  const [submitForm, isSaving] = useAction(async () => {
    const form = parseForm(ReminderFormSchema, { title: values.title });
    showErrors(form.isValid ? {} : form.messages);
    if (!form.isValid) return;

    const input = { ...values, ...form.output };
    const { outcome } = await runSave({ id, input });
    if (outcome === 'fallback' || outcome === 'past') {
      await showMessage(
        t(`reminders.timing.${outcome}.title`),
        t(`reminders.timing.${outcome}.saved`),
      );
    } else {
      showToast({
        message: t(
          outcome === 'advance' ? 'reminders.form.saved' : 'reminders.form.savedUnscheduled',
        ),
      });
    }
    leaveScreen();
  });

  const [requestDeletion] = useAction(async (reminderId: number) => {
    const message = t(
      initialValues.repeatInterval === 'none'
        ? 'reminders.form.deleteMessage'
        : 'reminders.form.deleteRepeatingMessage',
    );
    if (!(await confirmDeletion(t('reminders.form.deleteTitle'), message))) return;

    await runRemove(reminderId);
    showToast({ message: t('reminders.form.deleted') });
    leaveScreen();
  });

  function changeValues(changes: Partial<ReminderInput>): void {
    setValues((current) => ({ ...current, ...changes }));
    if (changes.title !== undefined) clearError('title');
  }

  return { values, titleError: errors.title, isSaving, changeValues, submitForm, requestDeletion };
}
