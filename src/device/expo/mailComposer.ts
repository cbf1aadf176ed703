import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { MailComposer, MailResult } from '../mailComposer';
import { resolveFile } from './storage';

const IOS_STATUSES: Record<MailComposerStatus, MailResult['status']> = {
  [MailComposerStatus.SENT]: 'sent',
  [MailComposerStatus.SAVED]: 'saved',
  [MailComposerStatus.CANCELLED]: 'cancelled',
  [MailComposerStatus.UNDETERMINED]: 'unknown',
};

export const mailComposer: MailComposer = {
  isAvailable: () => isAvailableAsync(),

  async composeMail({ recipient, subject, body, attachment }) {
    const { status } = await composeAsync({
      recipients: recipient === null ? [] : [recipient],
      subject,
      body,
      isHtml: false,
      attachments: [resolveFile(attachment).uri],
    });
    // iOS copies the attachment before the composer opens. Android passes on a URI.
    return Platform.OS === 'ios'
      ? { status: IOS_STATUSES[status], canDeleteFile: true }
      : { status: 'unknown', canDeleteFile: false };
  },
};
