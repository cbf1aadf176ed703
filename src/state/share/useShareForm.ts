import { useState } from 'react';
import * as v from 'valibot';

import { findPeriodError } from '../../domain/sharePeriod';
import { OptionalEmailSchema } from '../../domain/validation';
import type { ShareChannel, ShareRequest } from '../../types/share';
import { useSettings } from '../settings';
import { useFieldErrors, type FieldErrorState } from '../useFieldErrors';
import { useShareOptions, type ShareOptionsState } from './useShareOptions';

export interface ShareForm extends ShareOptionsState {
  recipientText: string;
  changeRecipient: (text: string) => void;
  periodError: FieldErrorState | undefined;
  recipientError: FieldErrorState | undefined;
  /** Returns null, and shows the errors, if the form is invalid. */
  submitForm: (channel: ShareChannel) => ShareRequest | null;
}

export function useShareForm(): ShareForm {
  const optionsState = useShareOptions();
  const { doctorEmail } = useSettings();
  const [recipientText, setRecipientText] = useState(doctorEmail ?? '');
  const { errors, showErrors, clearError } = useFieldErrors<'period' | 'recipient'>();
  const { options } = optionsState;
  const periodMessage = findPeriodError(options.period) ?? undefined;

  function submitForm(channel: ShareChannel): ShareRequest | null {
    const recipient = v.safeParse(OptionalEmailSchema, recipientText);
    // The share sheet takes no address, so a mistyped one must not block it.
    const recipientMessage = channel === 'mail' ? recipient.issues?.[0].message : undefined;
    showErrors({ period: periodMessage, recipient: recipientMessage });
    if (periodMessage || recipientMessage) return null;
    return { options, channel, recipient: recipient.success ? recipient.output : null };
  }

  return {
    ...optionsState,
    selectPeriod: (period) => {
      optionsState.selectPeriod(period);
      clearError('period');
    },
    recipientText,
    changeRecipient: (text) => {
      setRecipientText(text);
      clearError('recipient');
    },
    // An invalid period is explained at once. A submit also scrolls to it and announces it.
    periodError: periodMessage
      ? (errors.period ?? { message: periodMessage, isFirst: false })
      : undefined,
    recipientError: errors.recipient,
    submitForm,
  };
}
