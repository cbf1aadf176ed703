import { act, fireEvent, screen } from '@testing-library/react-native';

import { BUILD_TIMEOUT_MS } from '../../src/services/buildReportPdf';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { advanceTime, findControl, flushUpdates, pressControl, renderApp } from '../support';
import { addPhoto, addRecord } from '../support/recordBuilders';
import { listAttachmentNames, listCachedFiles } from '../support/shareBuilders';
import { sendMail } from '../support/shareScreen';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

describe('a small report', () => {
  beforeEach(async () => {
    await addRecord(dependencies, { photos: [await addPhoto(dependencies)] });
  });

  test('is built once after a double tap', async () => {
    await renderApp({ dependencies, initialUrl: '/share' });
    const button = await findControl('メールで送る');

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushUpdates();

    expect(dependencies.pdfRenderer.renderedHtml).toHaveLength(1);
  });

  test.each([
    ['ios', 'メールを送りました'],
    ['android', 'メールアプリを開きました'],
  ] as const)('ends on %s with %s', async (platform, title) => {
    dependencies.mailComposer.platform = platform;

    await sendMail(dependencies);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('is deleted on iOS when the user leaves after the share sheet', async () => {
    await renderApp({ dependencies, initialUrl: '/records' });
    await pressControl('記録を共有');
    await pressControl('ほかの方法で共有');

    await pressControl('戻る');

    expect(dependencies.shareSheet.sharedFiles).toHaveLength(1);
    expect(listCachedFiles(dependencies)).toEqual([]);
  });

  test('can go to the share sheet after the mail was cancelled', async () => {
    dependencies.mailComposer.userAction = 'cancelled';
    await sendMail(dependencies);

    await pressControl('ほかの方法で共有');

    expect(dependencies.shareSheet.sharedFiles).toHaveLength(1);
  });

  describe('with a missing photo file', () => {
    beforeEach(async () => {
      await dependencies.fileStore.clearDirectory('photos');
      await sendMail(dependencies);
    });

    test('tells the user before any mail opens', () => {
      expect(screen.getByText('写真1枚が見つかりません')).toBeOnTheScreen();
      expect(listAttachmentNames(dependencies)).toEqual([]);
    });

    test('is sent once the user agrees', async () => {
      await pressControl('その写真なしで送る');

      expect(listAttachmentNames(dependencies)).toHaveLength(1);
    });

    test('gives the number of missing photos after the hand-off', async () => {
      await pressControl('その写真なしで送る');

      expect(screen.getByText('写真1枚が見つかりませんでした')).toBeOnTheScreen();
    });
  });

  test('names a render failure', async () => {
    dependencies.pdfRenderer.error = new Error('Render failed');

    await sendMail(dependencies);

    expect(screen.getByText('PDFを作れませんでした')).toBeOnTheScreen();
  });

  test('names a full disk', async () => {
    dependencies.fileStore.availableBytes = 0;

    await sendMail(dependencies);

    expect(screen.getByText('端末の空き容量が足りません')).toBeOnTheScreen();
  });

  test('says that nothing was sent if neither mail nor the share sheet opens', async () => {
    dependencies.mailComposer.hasAccount = false;
    dependencies.shareSheet.error = new Error('Cannot present');

    await sendMail(dependencies);

    expect(screen.getByText('送る画面を開けませんでした')).toBeOnTheScreen();
  });

  describe('whose render hangs', () => {
    let resumeRendering: () => void;

    beforeEach(async () => {
      resumeRendering = dependencies.pdfRenderer.pauseRendering();
      await sendMail(dependencies);
    });

    async function finishRender(): Promise<void> {
      resumeRendering();
      await flushUpdates();
    }

    afterEach(finishRender);

    test('names the timeout', async () => {
      await advanceTime(dependencies, BUILD_TIMEOUT_MS);

      expect(screen.getByText('PDFの作成に時間がかかりすぎています')).toBeOnTheScreen();
    });

    test('says that キャンセル stopped it', async () => {
      await pressControl('キャンセル');

      expect(screen.getByText('PDFの作成を中止しました')).toBeOnTheScreen();
    });

    test.each(['キャンセル', '戻る'])('opens nothing and leaves no file after %s', async (name) => {
      await pressControl(name);
      await finishRender();

      expect(listAttachmentNames(dependencies)).toEqual([]);
      expect(listCachedFiles(dependencies)).toEqual([]);
    });
  });
});
