import { screen } from '@testing-library/react-native';

import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { findControl, flushUpdates, pressControl, queryControl, renderApp } from '../support';
import { addLargeRecords, listAttachmentNames } from '../support/shareBuilders';
import { sendMail } from '../support/shareScreen';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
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
      await sendMail(dependencies);

      await pressControl(name);

      expect(listAttachmentNames(dependencies)).toEqual(['skin-care_2026-12-12_2027-01-10.pdf']);
    },
  );

  test('asks about missing photos only once', async () => {
    await dependencies.fileStore.clearDirectory('photos');
    await sendMail(dependencies);

    await pressControl('その写真なしで送る');
    await pressControl('強めに圧縮して送る');

    expect(listAttachmentNames(dependencies)).toHaveLength(1);
  });

  test('renders only the first part until the user continues', async () => {
    await sendMail(dependencies);

    await pressControl('分けて送る');

    expect(dependencies.pdfRenderer.renderedHtml).toHaveLength(1);
  });

  test('is sent part by part', async () => {
    await sendMail(dependencies);

    await pressControl('分けて送る');
    await pressControl('2通目を送る');

    expect(listAttachmentNames(dependencies)).toEqual([
      'skin-care_2026-12-12_2027-01-10_part1of2.pdf',
      'skin-care_2026-12-12_2027-01-10_part2of2.pdf',
    ]);
  });

  test('stays on a part whose mail was cancelled', async () => {
    dependencies.mailComposer.userAction = 'cancelled';
    await sendMail(dependencies);

    await pressControl('分けて送る');

    expect(screen.getByText('メールは送っていません')).toBeOnTheScreen();
    expect(queryControl('2通目を送る')).toBeNull();
  });

  test('continues with the same part after a failure', async () => {
    await sendMail(dependencies);
    await pressControl('分けて送る');
    dependencies.pdfRenderer.error = new Error('Render failed');

    await pressControl('2通目を送る');
    await pressControl('閉じる');

    expect(await findControl('2通目を送る')).toBeEnabled();
  });

  test('offers its choices again after the build of one is cancelled', async () => {
    const resumeRendering = dependencies.pdfRenderer.pauseRendering();
    await sendMail(dependencies);
    await pressControl('分けて送る');

    await pressControl('キャンセル');
    resumeRendering();
    await flushUpdates();

    expect(await findControl('分けて送る')).toBeEnabled();
  });

  test('returns to the options with 内容を選び直す', async () => {
    await sendMail(dependencies);

    await pressControl('内容を選び直す');

    expect(await findControl('開始日')).toBeOnTheScreen();
  });

  test('asks before returning to the options from a later part over 10 MB', async () => {
    await sendMail(dependencies);
    await pressControl('分けて送る');
    dependencies.pdfRenderer.outputByteCount = 10_000_001;
    await pressControl('2通目を送る');

    await pressControl('内容を選び直す');

    expect(screen.getByText('送るのを途中でやめますか？')).toBeOnTheScreen();
  });

  test('asks before leaving with a part unsent', async () => {
    await sendMail(dependencies);
    await pressControl('分けて送る');

    await pressControl('戻る');

    expect(screen.getByText('送るのを途中でやめますか？')).toBeOnTheScreen();
  });
});

test('a report of more than 20 parts is refused with what to change', async () => {
  await addLargeRecords(dependencies, 21, 8_000_000);

  await sendMail(dependencies);

  expect(screen.getByText(/21通になります。期間を短くするか/)).toBeOnTheScreen();
  expect(queryControl('分けて送る')).toBeNull();
});
