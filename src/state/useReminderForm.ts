import { useState } from 'react';

import { createReminderFormValues, ReminderFormSchema } from '../domain/reminderForm';
import { parseForm } from '../domain/validation';
import { t } from '../i18n';
import { removeReminder, saveReminder } from '../services/reminders';
import type { Reminder, ReminderInput } from '../types/reminder';
import { confirmDeletion, showMessage } from './dialog';
import { useLeaveGuard } from './navigation';
import { useServiceMutation } from './queries';
import { useToday } from './time';
import { showToast } from './toast';
import { useAction } from './useAction';
import { useFieldErrors, type FieldErrorState } from './useFieldErrors';

interface ReminderFormState {
  values: ReminderInput;
  titleError: FieldErrorState | undefined;
  isSaving: boolean;
  changeValues: (changes: Partial<ReminderInput>) => void;
  submitForm: () => void;
  requestDeletion: (reminder: Reminder) => void;
}

/** `initialReminder` is the reminder as the form found it on opening, or null for a new one. */
export function useReminderForm(initialReminder: Reminder | null): ReminderFormState {
  const today = useToday();
  const [initialValues] = useState(() => createReminderFormValues(initialReminder, today));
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
    const { outcome } = await runSave({ id: initialReminder?.id ?? null, input });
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

  const [requestDeletion] = useAction(async ({ id, repeatInterval }: Reminder) => {
    const message = t(
      repeatInterval === 'none'
        ? 'reminders.form.deleteMessage'
        : 'reminders.form.deleteRepeatingMessage',
    );
    if (!(await confirmDeletion(t('reminders.form.deleteTitle'), message))) return;

    await runRemove(id);
    showToast({ message: t('reminders.form.deleted') });
    leaveScreen();
  });

  function changeValues(changes: Partial<ReminderInput>): void {
    setValues((current) => ({ ...current, ...changes }));
    if (changes.title !== undefined) clearError('title');
  }

  return { values, titleError: errors.title, isSaving, changeValues, submitForm, requestDeletion };
}
