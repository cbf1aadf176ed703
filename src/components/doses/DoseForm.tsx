import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { MAX_DOSE_NOTE_LENGTH } from '../../constants/limits';
import { useDoseForm } from '../../state/useDoseForm';
import type { DoseInput } from '../../types/dose';
import { Button } from '../ui/Button';
import { ScrollContent } from '../ui/ScrollContent';
import { StackScreen } from '../ui/StackScreen';
import { TextField } from '../ui/TextField';
import { DoseTimeField } from './DoseTimeField';

interface DoseFormProps {
  /** Null for a new dose. */
  id: number | null;
  initialValues: DoseInput;
}

/** The screen that sets a dose's time and note, or deletes it. */
export function DoseForm({ id, initialValues }: DoseFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useDoseForm(id, initialValues);
  return (
    <StackScreen
      title={t(id === null ? 'doses.form.addTitle' : 'doses.form.editTitle')}
      footer={
        <Button
          label={t('common.save')}
          size="large"
          isBusy={form.isSaving}
          onPress={form.submitForm}
        />
      }
    >
      <ScrollContent style={styles.content}>
        <DoseTimeField
          value={form.wallTime}
          error={form.errors.givenAt}
          onChange={form.changeWallTime}
        />
        <TextField
          label={t('doses.form.note')}
          labelVariant="sectionTitle"
          hint={t('doses.form.noteHint', { limit: MAX_DOSE_NOTE_LENGTH })}
          placeholder={t('doses.form.notePlaceholder')}
          defaultValue={initialValues.note}
          onChangeText={form.changeNote}
          error={form.errors.note}
          multiline
        />
        {id !== null && (
          <Button
            label={t('common.delete')}
            variant="danger"
            icon="trash-outline"
            onPress={() => form.requestDeletion(id)}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xxl } });
