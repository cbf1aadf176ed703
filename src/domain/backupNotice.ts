import type { Settings } from '../types/settings';
import { DAY_MS } from './time';

const FIRST_NOTICE_DELAY_MS = 7 * DAY_MS;
const REPEAT_NOTICE_DELAY_MS = 30 * DAY_MS;

/** `firstRecordCreatedAt` is null if there is no record, and so nothing to back up. */
export function isBackupNoticeDue(
  settings: Pick<Settings, 'lastBackupAt' | 'backupNoticeDismissedAt'>,
  firstRecordCreatedAt: number | null,
  nowMs: number,
): boolean {
  if (firstRecordCreatedAt === null) return false;
  const resetTimes = [settings.lastBackupAt, settings.backupNoticeDismissedAt].filter(
    (epochMs) => epochMs !== null,
  );
  return resetTimes.length === 0
    ? nowMs >= firstRecordCreatedAt + FIRST_NOTICE_DELAY_MS
    : nowMs >= Math.max(...resetTimes) + REPEAT_NOTICE_DELAY_MS;
}
