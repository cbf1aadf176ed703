import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShareForm } from '../../state/share/useShareForm';
import { TextField } from '../ui/TextField';

/** The doctor's address for this mail. Editing it does not change the one in Settings. */
export function RecipientField({ form }: { form: ShareForm }): ReactElement {
  const { t } = useTranslation();
  // A changing `defaultValue` would rewrite the text while the user types.
  const [initialText] = useState(form.recipientText);
  return (
    <TextField
      label={t('share.recipient.label')}
      hint={t('share.recipient.optional')}
      defaultValue={initialText}
      onChangeText={form.changeRecipient}
      error={form.recipientError}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
