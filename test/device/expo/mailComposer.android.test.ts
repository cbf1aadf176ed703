import { composeAsync, MailComposerStatus } from 'expo-mail-composer';

import { mailComposer } from '../../../src/device/expo/mailComposer';

jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystemMock'));
jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
}));

test('claims no outcome and keeps the file, although Android reports sent', async () => {
  jest.mocked(composeAsync).mockResolvedValue({ status: MailComposerStatus.SENT });

  const result = await mailComposer.composeMail({
    recipient: null,
    subject: '記録',
    body: '本文',
    attachment: { directory: 'exports', name: 'a.pdf' },
  });

  expect(result).toEqual({ status: 'unknown', canDeleteFile: false });
});
