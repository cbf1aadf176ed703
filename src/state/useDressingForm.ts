import { useState } from 'react';

import {
  createDressingFormSchema,
  createDressingFormValues,
  type DressingFormValues,
} from '../domain/dressingForm';
import { parseForm } from '../domain/validation';
import { t } from '../i18n';
import {
  createDressingType,
  editDressingType,
  removeDressingType,
} from '../services/dressingTypes';
import type { EditableDressingType } from '../types/dressing';
import { confirmDeletion } from './dialog';
import { useServiceMutation } from './queries';
import { showToast } from './toast';
import { useAction } from './useAction';
import { useFieldErrors, type FieldErrorState } from './useFieldErrors';
import { useLeaveGuard } from './useLeaveGuard';

type Field = keyof DressingFormValues;

export interface DressingFormState {
  initialValues: DressingFormValues;
  values: DressingFormValues;
  errors: Partial<Record<Field, FieldErrorState>>;
  isSaving: boolean;
  changeValue: <Name extends Field>(field: Name, value: DressingFormValues[Name]) => void;
  saveType: () => void;
  removeType: (type: EditableDressingType) => void;
}

/** `initialType` is the type as the form found it on opening, or null for a new one. */
export function useDressingForm(initialType: EditableDressingType | null): DressingFormState {
  const initialValues = createDressingFormValues(initialType);
  const initialStock = initialType?.stock ?? 0;
  const [values, setValues] = useState(initialValues);
  const { errors, showErrors, clearError } = useFieldErrors<Field>();
  const leaveScreen = useLeaveGuard(JSON.stringify(values) !== JSON.stringify(initialValues));
  const duplicateMessage = t('dressings.form.duplicate');
  const runCreate = useServiceMutation(createDressingType);
  const runEdit = useServiceMutation(editDressingType);
  const runRemove = useServiceMutation(removeDressingType);

  const [saveType, isSaving] = useAction(async () => {
    const form = parseForm(createDressingFormSchema(initialStock), values);
    showErrors(form.isValid ? {} : form.messages);
    if (!form.isValid) return;

    const result = initialType
      ? await runEdit({ id: initialType.id, input: form.output, initialStock })
      : await runCreate(form.output);
    if (result === 'duplicate') {
      showErrors({ name: duplicateMessage });
      return;
    }
    showToast({ message: t('dressings.form.saved') });
    leaveScreen();
  });

  const [removeType] = useAction(async ({ id, isUsed }: EditableDressingType) => {
    const message = t(isUsed ? 'dressings.removal.usedMessage' : 'dressings.removal.unusedMessage');
    if (!(await confirmDeletion(t('dressings.removal.title'), message))) return;

    const result = await runRemove(id);
    showToast({ message: t(`dressings.removal.${result}`) });
    leaveScreen();
  });

  function changeValue<Name extends Field>(field: Name, value: DressingFormValues[Name]): void {
    setValues((current) => ({ ...current, [field]: value }));
    clearError(field);
    // The duplicate error shows under the name, but another size resolves it too.
    if (field === 'size' && errors.name?.message === duplicateMessage) clearError('name');
  }

  return { initialValues, values, errors, isSaving, changeValue, saveType, removeType };
}
