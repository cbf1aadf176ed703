import { isBackupNoticeDue } from '../../src/domain/backupNotice';
import { DAY_MS } from '../../src/domain/time';

const NO_BACKUP = { lastBackupAt: null, backupNoticeDismissedAt: null };

test('is not due while there is no record', () => {
  expect(isBackupNoticeDue(NO_BACKUP, null, 100 * DAY_MS)).toBe(false);
});

test('is first due 7 days after the first record', () => {
  expect(isBackupNoticeDue(NO_BACKUP, 0, 7 * DAY_MS - 1)).toBe(false);
  expect(isBackupNoticeDue(NO_BACKUP, 0, 7 * DAY_MS)).toBe(true);
});

test.each([
  ['a backup', { lastBackupAt: 50 * DAY_MS, backupNoticeDismissedAt: null }],
  ['a dismissal', { lastBackupAt: null, backupNoticeDismissedAt: 50 * DAY_MS }],
  ['the later of both', { lastBackupAt: 10 * DAY_MS, backupNoticeDismissedAt: 50 * DAY_MS }],
])('is due again 30 days after %s', (_name, settings) => {
  expect(isBackupNoticeDue(settings, 0, 80 * DAY_MS - 1)).toBe(false);
  expect(isBackupNoticeDue(settings, 0, 80 * DAY_MS)).toBe(true);
});
