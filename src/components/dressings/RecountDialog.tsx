import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { RecountFormSchema } from '../../domain/dressingForm';
import { formatDressingCount, formatDressingName } from '../../domain/labels';
import { parseForm } from '../../domain/validation';
import { recountStock } from '../../services/dressingStock';
import { describeError } from '../../state/dialog';
import { useServiceMutation } from '../../state/queries';
import { showToast } from '../../state/toast';
import { useAction } from '../../state/useAction';
import { useFieldErrors } from '../../state/useFieldErrors';
import type { DressingType } from '../../types/dressing';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

interface RecountDialogProps {
  type: DressingType;
  onClose: () => void;
}

/** Asks how many of a type are on the shelf, and sets its stock to that. */
export function RecountDialog({ type, onClose }: RecountDialogProps): ReactElement {
  const { t } = useTranslation();
  const [stockText, setStockText] = useState('');
  const { errors, showErrors, clearError } = useFieldErrors<'stock'>();
  // A failure shows inside this dialog, because iOS cannot open the error dialog over it.
  const [failure, setFailure] = useState<{ title: string; message: string } | null>(null);
  const runRecount = useServiceMutation(recountStock);

  const [saveRecount, isSaving] = useAction(
    async () => {
      setFailure(null);
      const form = parseForm(RecountFormSchema, { stock: stockText });
      if (!form.isValid) {
        showErrors(form.messages);
        return;
      }
      await runRecount({ dressingTypeId: type.id, stock: form.output.stock });
      const amount = formatDressingCount(form.output.stock, type.unit);
      showToast({ message: t('dressings.recount.saved', { amount }) });
      onClose();
    },
    (error) => {
      const description = describeError(error);
      setFailure(description);
      AccessibilityInfo.announceForAccessibility(description.title);
    },
  );

  return (
    <Dialog
      title={t('dressings.recount.title')}
      message={formatDressingName(type)}
      onDismiss={onClose}
    >
      <TextField
        label={t('dressings.fields.stock')}
        hint={t('dressings.recount.currentStock', {
          amount: formatDressingCount(type.stock, type.unit),
        })}
        inputMode="numeric"
        autoFocus
        error={errors.stock}
        onChangeText={(text) => {
          setStockText(text);
          clearError('stock');
        }}
        onSubmitEditing={() => saveRecount()}
      />
      <AppText variant="caption" color="textSecondary">
        {t('dressings.recount.note')}
      </AppText>
      {failure && <Banner tone="danger" title={failure.title} message={failure.message} />}
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" size="large" onPress={onClose} />
        <Button label={t('common.save')} size="large" isBusy={isSaving} onPress={saveRecount} />
      </ButtonRow>
    </Dialog>
  );
}
