import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { updateDraft } from '../../state/recordForm/form';
import { TextField } from '../ui/TextField';
import type { FormSectionProps } from './sectionProps';

/** The record's free-text note. */
export function NoteField({ form, error }: FormSectionProps): ReactElement {
  const { t } = useTranslation();
  const [initialNote] = useState(form.store.getState().draft.note);
  return (
    <View style={{ marginTop: SPACING.sm }}>
      <TextField
        label={t('recordForm.note.label')}
        labelVariant="sectionTitle"
        placeholder={t('recordForm.note.placeholder')}
        multiline
        defaultValue={initialNote}
        onChangeText={(note) => updateDraft(form, () => ({ note }))}
        error={error}
      />
    </View>
  );
}
