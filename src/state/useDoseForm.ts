import { useState } from 'react';

import { formatDateTime } from '../domain/dateFormat';
import { applyWallTime, parseDoseForm } from '../domain/doseForm';
import { toWallTime } from '../domain/time';
import { t } from '../i18n';
import { deleteDose, saveDose } from '../services/doses';
import type { DoseInput } from '../types/dose';
import type { WallTime } from '../types/time';
import { useDependencies } from './dependencies';
import { confirmDeletion } from './dialog';
import { useServiceMutation } from './queries';
import { useToday } from './time';
import { showToast } from './toast';
import { useAction } from './useAction';
import { useFieldErrors, type FieldErrorState } from './useFieldErrors';
import { useLeaveGuard } from './useLeaveGuard';

interface DoseFormState {
  wallTime: WallTime;
  errors: Partial<Record<keyof DoseInput, FieldErrorState>>;
  isSaving: boolean;
  changeWallTime: (wallTime: WallTime) => void;
  changeNote: (note: string) => void;
  submitForm: () => void;
  requestDeletion: (doseId: number) => void;
}

/** Holds the values of the dose with `id`, or of a new dose if `id` is null. */
export function useDoseForm(id: number | null, initialValues: DoseInput): DoseFormState {
  const { clock, haptics } = useDependencies();
  const today = useToday();
  const runSaveDose = useServiceMutation(saveDose);
  const runDeleteDose = useServiceMutation(deleteDose);
  const { errors, showErrors, clearError } = useFieldErrors<keyof DoseInput>();
  const [givenAt, setGivenAt] = useState(initialValues.givenAt);
  const [note, setNote] = useState(initialValues.note);
  const leaveScreen = useLeaveGuard(
    givenAt.epochMs !== initialValues.givenAt.epochMs || note !== initialValues.note,
  );

  const [submitForm, isSaving] = useAction(async () => {
    const result = parseDoseForm({ givenAt, note }, clock.getCurrentTime());
    if (!result.isValid) {
      showErrors(result.messages);
      return;
    }
    await runSaveDose({ id, input: result.output });
    haptics.playSuccess();
    showToast({ message: t('doses.form.saved') });
    leaveScreen();
  });

  const [requestDeletion] = useAction(async (doseId: number) => {
    const time = formatDateTime(toWallTime(initialValues.givenAt), today);
    const message = t('doses.form.deleteMessage', { time });
    if (!(await confirmDeletion(t('doses.form.deleteTitle'), message))) return;
    await runDeleteDose(doseId);
    showToast({ message: t('doses.form.deleted') });
    leaveScreen();
  });

  function changeWallTime(wallTime: WallTime): void {
    setGivenAt(applyWallTime(initialValues.givenAt, wallTime, clock));
    clearError('givenAt');
  }

  function changeNote(text: string): void {
    setNote(text);
    clearError('note');
  }

  return {
    wallTime: toWallTime(givenAt),
    errors,
    isSaving,
    changeWallTime,
    changeNote,
    submitForm,
    requestDeletion,
  };
}
