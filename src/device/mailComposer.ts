import type { StoredFile } from '../types/file';
import type { HandOffResult } from './shareSheet';

export interface MailDraft {
  recipient: string | null;
  subject: string;
  /** Plain text. */
  body: string;
  attachment: StoredFile;
}

export interface MailResult extends HandOffResult {
  /** Always `unknown` on Android, which reports `sent` even after a cancel. */
  status: 'sent' | 'saved' | 'cancelled' | 'unknown';
}

export interface MailComposer {
  isAvailable: () => Promise<boolean>;
  composeMail: (draft: MailDraft) => Promise<MailResult>;
}
