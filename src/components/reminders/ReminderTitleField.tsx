import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { REMINDER_KINDS } from '../../constants/reminders';
import type { FieldErrorState } from '../../state/useFieldErrors';
import type { ReminderInput, ReminderKind } from '../../types/reminder';
import { Chip } from '../ui/Chip';
import { TextField } from '../ui/TextField';
import { WrapRow } from '../ui/WrapRow';

interface ReminderTitleFieldProps {
  title: string;
  error: FieldErrorState | undefined;
  onChange: (changes: Partial<ReminderInput>) => void;
}

/** The title, with one-tap suggestions if it starts empty. A suggestion also sets the kind. */
export function ReminderTitleField({
  title,
  error,
  onChange,
}: ReminderTitleFieldProps): ReactElement {
  const { t } = useTranslation();
  const [hasSuggestions] = useState(title === '');
  // The field is uncontrolled, so a suggestion mounts it again with new text.
  const [field, setField] = useState({ key: 0, defaultValue: title });

  function applySuggestion(kind: ReminderKind): void {
    const suggestion = t(`reminders.form.suggestions.${kind}`);
    setField({ key: field.key + 1, defaultValue: suggestion });
    onChange({ title: suggestion, kind });
  }

  return (
    <>
      <TextField
        key={field.key}
        label={t('reminders.form.name')}
        labelVariant="sectionTitle"
        placeholder={hasSuggestions ? t('reminders.form.namePlaceholder') : undefined}
        defaultValue={field.defaultValue}
        error={error}
        onChangeText={(text) => onChange({ title: text })}
      />
      {hasSuggestions && (
        <WrapRow style={{ gap: 6 }}>
          {REMINDER_KINDS.map((kind) => (
            <Chip
              key={kind}
              label={t(`reminders.form.suggestions.${kind}`)}
              style={{ paddingHorizontal: 11 }}
              onPress={() => applySuggestion(kind)}
            />
          ))}
        </WrapRow>
      )}
    </>
  );
}
