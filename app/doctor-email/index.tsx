import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Footnote } from '../../src/components/settings/Footnote';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { ScrollContent } from '../../src/components/ui/ScrollContent';
import { StackScreen } from '../../src/components/ui/StackScreen';
import { TextField } from '../../src/components/ui/TextField';
import { OptionalEmailSchema, parseForm } from '../../src/domain/validation';
import { useSettings, useUpdateSettings } from '../../src/state/settings';
import { showToast } from '../../src/state/toast';
import { useAction } from '../../src/state/useAction';
import { useFieldErrors } from '../../src/state/useFieldErrors';
import { useLeaveGuard } from '../../src/state/useLeaveGuard';

const DoctorEmailFormSchema = v.object({ doctorEmail: OptionalEmailSchema });

/** Sets or clears the address that a shared report is mailed to by default. */
export default function DoctorEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const [initialText] = useState(useSettings().doctorEmail ?? '');
  const [text, setText] = useState(initialText);
  const { errors, showErrors, clearError } = useFieldErrors<'doctorEmail'>();
  const updateSettings = useUpdateSettings();
  const leaveScreen = useLeaveGuard(text !== initialText);

  const [saveAddress, isSaving] = useAction(async () => {
    const form = parseForm(DoctorEmailFormSchema, { doctorEmail: text });
    showErrors(form.isValid ? {} : form.messages);
    if (!form.isValid) return;

    await updateSettings(form.output);
    showToast({
      message: t(`settings.doctorEmail.${form.output.doctorEmail ? 'saved' : 'cleared'}`),
    });
    leaveScreen();
  });

  return (
    <StackScreen
      title={t('settings.doctorEmail.title')}
      footer={
        <Button label={t('common.save')} size="large" isBusy={isSaving} onPress={saveAddress} />
      }
    >
      <ScrollContent>
        <EmptyState
          size="compact"
          icon="mail-outline"
          title={t('settings.doctorEmail.heading')}
          message={t('settings.doctorEmail.message')}
        />
        <Card>
          <TextField
            label={t('settings.doctorEmail.label')}
            hint={t('common.optional')}
            placeholder={t('settings.doctorEmail.placeholder')}
            defaultValue={initialText}
            error={errors.doctorEmail}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            // Autofill would offer the user's own address.
            autoComplete="off"
            onChangeText={(value) => {
              setText(value);
              clearError('doctorEmail');
            }}
          />
          <Footnote text={t('settings.doctorEmail.note')} />
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}
