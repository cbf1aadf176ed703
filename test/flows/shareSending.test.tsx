import { act, fireEvent, screen } from '@testing-library/react-native';

import { BUILD_TIMEOUT_MS } from '../../src/services/buildReportPdf';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import {
  advanceTime,
  findControl,
  flushUpdates,
  pressControl,
  queryControl,
  renderApp,
} from '../support';
import { addPhoto, addRecord } from '../support/recordBuilders';
import { addLargeRecords, listCachedFiles } from '../support/shareBuilders';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

async function sendMail(): Promise<void> {
  await renderApp({ dependencies, initialUrl: '/share' });
  await pressControl('メールで送る');
}

function listAttachmentNames(): string[] {
  return dependencies.mailComposer.composedMails.map((mail) => mail.attachment.name);
}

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

    await sendMail();

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('can go to the share sheet after the mail was cancelled', async () => {
    dependencies.mailComposer.userAction = 'cancelled';
    await sendMail();

    await pressControl('ほかの方法で共有');

    expect(dependencies.shareSheet.sharedFiles).toHaveLength(1);
  });

  describe('with a missing photo file', () => {
    beforeEach(async () => {
      await dependencies.fileStore.clearDirectory('photos');
      await sendMail();
    });

    test('tells the user before any mail opens', () => {
      expect(screen.getByText('写真1枚が見つかりません')).toBeOnTheScreen();
      expect(listAttachmentNames()).toEqual([]);
    });

    test('is sent once the user agrees', async () => {
      await pressControl('その写真なしで送る');

      expect(listAttachmentNames()).toHaveLength(1);
    });

    test('gives the number of missing photos after the hand-off', async () => {
      await pressControl('その写真なしで送る');

      expect(screen.getByText('写真1枚が見つかりませんでした')).toBeOnTheScreen();
    });
  });

  test('names a render failure', async () => {
    dependencies.pdfRenderer.error = new Error('Render failed');

    await sendMail();

    expect(screen.getByText('PDFを作れませんでした')).toBeOnTheScreen();
  });

  test('names a full disk', async () => {
    dependencies.fileStore.availableBytes = 0;

    await sendMail();

    expect(screen.getByText('端末の空き容量が足りません')).toBeOnTheScreen();
  });

  test('says that nothing was sent if neither mail nor the share sheet opens', async () => {
    dependencies.mailComposer.hasAccount = false;
    dependencies.shareSheet.error = new Error('Cannot present');

    await sendMail();

    expect(screen.getByText('送る画面を開けませんでした')).toBeOnTheScreen();
  });

  describe('whose render hangs', () => {
    let resumeRendering: () => void;

    beforeEach(async () => {
      resumeRendering = dependencies.pdfRenderer.pauseRendering();
      await sendMail();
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

      expect(listAttachmentNames()).toEqual([]);
      expect(listCachedFiles(dependencies)).toEqual([]);
    });
  });
});

describe('a report over 10 MB', () => {
  beforeEach(() => addLargeRecords(dependencies, 3, 4_000_000));

  test('gets the suggestion before it is sent', async () => {
    await renderApp({ dependencies, initialUrl: '/share' });

    expect(screen.getByText(/圧縮を「強め」にするか、写真を外す/)).toBeOnTheScreen();
  });

  test.each(['強めに圧縮して送る', '写真なしで送る', 'このまま送る'])(
    'is sent as one file with %s',
    async (name) => {
      await sendMail();

      await pressControl(name);

      expect(listAttachmentNames()).toEqual(['skin-care_2026-12-12_2027-01-10.pdf']);
    },
  );

  test('asks about missing photos only once', async () => {
    await dependencies.fileStore.clearDirectory('photos');
    await sendMail();

    await pressControl('その写真なしで送る');
    await pressControl('強めに圧縮して送る');

    expect(listAttachmentNames()).toHaveLength(1);
  });

  test('renders only the first part until the user continues', async () => {
    await sendMail();

    await pressControl('分けて送る');

    expect(dependencies.pdfRenderer.renderedHtml).toHaveLength(1);
  });

  test('is sent part by part', async () => {
    await sendMail();

    await pressControl('分けて送る');
    await pressControl('2通目を送る');

    expect(listAttachmentNames()).toEqual([
      'skin-care_2026-12-12_2027-01-10_part1of2.pdf',
      'skin-care_2026-12-12_2027-01-10_part2of2.pdf',
    ]);
  });

  test('stays on a part whose mail was cancelled', async () => {
    dependencies.mailComposer.userAction = 'cancelled';
    await sendMail();

    await pressControl('分けて送る');

    expect(screen.getByText('メールは送っていません')).toBeOnTheScreen();
    expect(queryControl('2通目を送る')).toBeNull();
  });

  test('continues with the same part after a failure', async () => {
    await sendMail();
    await pressControl('分けて送る');
    dependencies.pdfRenderer.error = new Error('Render failed');

    await pressControl('2通目を送る');
    await pressControl('閉じる');

    expect(await findControl('2通目を送る')).toBeEnabled();
  });

  test('offers its choices again after the build of one is cancelled', async () => {
    const resumeRendering = dependencies.pdfRenderer.pauseRendering();
    await sendMail();
    await pressControl('分けて送る');

    await pressControl('キャンセル');
    resumeRendering();
    await flushUpdates();

    expect(await findControl('分けて送る')).toBeEnabled();
  });

  test('asks before leaving with a part unsent', async () => {
    await sendMail();
    await pressControl('分けて送る');

    await pressControl('戻る');

    expect(screen.getByText('送るのを途中でやめますか？')).toBeOnTheScreen();
  });
});

test('a report of more than 20 parts is refused with what to change', async () => {
  await addLargeRecords(dependencies, 21, 8_000_000);

  await sendMail();

  expect(screen.getByText(/21通になります。期間を短くするか/)).toBeOnTheScreen();
  expect(queryControl('分けて送る')).toBeNull();
});
