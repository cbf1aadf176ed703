import type { FileStore } from '../../src/device/fileStore';
import type { MailComposer, MailDraft, MailResult } from '../../src/device/mailComposer';
import { runAsync } from './runAsync';

export interface FakeMailComposer extends MailComposer {
  platform: 'ios' | 'android';
  hasAccount: boolean;
  /** What the user does in the composer. Only iOS reports it. */
  userAction: Exclude<MailResult['status'], 'unknown'>;
  /** While set, `composeMail` rejects with it. */
  error: Error | null;
  /** Each draft that opened, with its attachment's content at that time. */
  composedMails: (MailDraft & { attachmentBytes: Uint8Array })[];
}

export function createFakeMailComposer(fileStore: FileStore): FakeMailComposer {
  const mailComposer: FakeMailComposer = {
    platform: 'ios',
    hasAccount: true,
    userAction: 'sent',
    error: null,
    composedMails: [],

    isAvailable: () => runAsync(() => mailComposer.hasAccount),
    composeMail: async (draft) => {
      if (mailComposer.error) throw mailComposer.error;
      if (!mailComposer.hasAccount) throw new Error('Mail services are not available');
      const attachmentBytes = await fileStore.readBytes(draft.attachment);
      mailComposer.composedMails.push({ ...draft, attachmentBytes });
      return mailComposer.platform === 'ios'
        ? { status: mailComposer.userAction, canDeleteFile: true }
        : { status: 'unknown', canDeleteFile: false };
    },
  };
  return mailComposer;
}
