import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionSummary } from '../../src/components/settings/DeletionSummary';
import { Button } from '../../src/components/ui/Button';
import { ScrollContent } from '../../src/components/ui/ScrollContent';
import { StackScreen } from '../../src/components/ui/StackScreen';
import { TextField } from '../../src/components/ui/TextField';
import { isDeletionConfirmed } from '../../src/domain/deletionConfirmation';
import { useDeleteAllData } from '../../src/state/dataDeletion';
import { useAction } from '../../src/state/useAction';
import { useFieldErrors } from '../../src/state/useFieldErrors';

/** Deletes all data once the user has typed the confirmation word. */
export default function DeleteAllScreen(): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const { errors, showErrors, clearError } = useFieldErrors<'confirmation'>();
  const deleteAllData = useDeleteAllData();

  const [submitForm, isDeleting] = useAction(async () => {
    if (isDeletionConfirmed(typedText)) await deleteAllData();
    else showErrors({ confirmation: t('settings.deleteAll.mismatch') });
  });

  return (
    <StackScreen
      title={t('settings.deleteAll.title')}
      footer={
        <Button
          label={t(isDeleting ? 'settings.deleteAll.deleting' : 'common.confirmDelete')}
          variant="danger"
          size="large"
          icon={isDeleting ? 'hourglass-outline' : 'trash-outline'}
          isBusy={isDeleting}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <DeletionSummary />
        <Button
          label={t('settings.deleteAll.backup')}
          variant="secondary"
          icon="archive-outline"
          isDisabled={isDeleting}
          onPress={() => router.navigate('/backup')}
        />
        <TextField
          label={t('settings.deleteAll.field')}
          hint={t('settings.deleteAll.fieldHint')}
          error={errors.confirmation}
          readOnly={isDeleting}
          onChangeText={(text) => {
            setTypedText(text);
            clearError('confirmation');
          }}
        />
      </ScrollContent>
    </StackScreen>
  );
}
