import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';

import { mailComposer } from '../../../src/device/expo/mailComposer';
import { CACHE_URI } from './expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystemMock'));
jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
}));

const DRAFT = {
  recipient: 'doctor@example.com',
  subject: '記録',
  body: '本文',
  attachment: { directory: 'exports', name: 'a.pdf' },
} as const;

beforeEach(() => {
  jest.mocked(composeAsync).mockReset().mockResolvedValue({ status: MailComposerStatus.SENT });
});

test.each([true, false])('reports the availability %s', async (isAvailable) => {
  jest.mocked(isAvailableAsync).mockResolvedValue(isAvailable);

  expect(await mailComposer.isAvailable()).toBe(isAvailable);
});

test('composes a plain-text mail with the attachment', async () => {
  await mailComposer.composeMail(DRAFT);

  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ['doctor@example.com'],
    subject: '記録',
    body: '本文',
    isHtml: false,
    attachments: [`${CACHE_URI}exports/a.pdf`],
  });
});

test('passes no recipient when the address is null', async () => {
  await mailComposer.composeMail({ ...DRAFT, recipient: null });

  expect(composeAsync).toHaveBeenCalledWith(expect.objectContaining({ recipients: [] }));
});

test.each([
  [MailComposerStatus.SENT, 'sent'],
  [MailComposerStatus.SAVED, 'saved'],
  [MailComposerStatus.CANCELLED, 'cancelled'],
  [MailComposerStatus.UNDETERMINED, 'unknown'],
])('reports %s as %s, with a file that may be deleted', async (nativeStatus, status) => {
  jest.mocked(composeAsync).mockResolvedValue({ status: nativeStatus });

  expect(await mailComposer.composeMail(DRAFT)).toEqual({ status, canDeleteFile: true });
});

test('rejects when the composer fails', async () => {
  jest.mocked(composeAsync).mockRejectedValue(new Error('Cannot send mail'));

  await expect(mailComposer.composeMail(DRAFT)).rejects.toThrow('Cannot send mail');
});
