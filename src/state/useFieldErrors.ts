import { useState } from 'react';

import type { FieldMessages } from '../domain/validation';

export interface FieldErrorState {
  message: string;
  /** The first error of a submit is scrolled into view and announced. */
  isFirst: boolean;
}

interface FieldErrors<Field extends string> {
  errors: Partial<Record<Field, FieldErrorState>>;
  /** Replaces all errors. The first key of `messages` counts as the first error. */
  showErrors: (messages: FieldMessages<Field>) => void;
  clearError: (field: Field) => void;
}

/** Holds a form's errors. Pass each one to its `TextField` or `FieldError`. */
export function useFieldErrors<Field extends string>(): FieldErrors<Field> {
  const [errors, setErrors] = useState<FieldErrors<Field>['errors']>({});

  function showErrors(messages: FieldMessages<Field>): void {
    const entries = Object.entries(messages)
      .filter(([, message]) => message !== undefined)
      .map(([field, message], index) => [field, { message, isFirst: index === 0 }]);
    setErrors(Object.fromEntries(entries) as FieldErrors<Field>['errors']);
  }

  function clearError(field: Field): void {
    setErrors((current) => (current[field] ? { ...current, [field]: undefined } : current));
  }

  return { errors, showErrors, clearError };
}
