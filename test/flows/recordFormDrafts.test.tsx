import { screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/recordForm/SaveButtons';
import { DAY_MS } from '../../src/domain/time';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import {
  advanceTime,
  findControl,
  pressControls,
  queryControl,
  restartApp,
  typeText,
} from '../support';
import { addPhoto, addRecord, buildZonedTime } from '../support/recordBuilders';
import {
  insertUnparsableDraft,
  openEditRecordForm,
  openNewRecordForm,
  readAllDrafts,
  readAllRecords,
} from '../support/recordForm';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

describe('after a restart', () => {
  it('resumes a draft with its two photos', async () => {
    dependencies.photoPicker.selection = [{}, {}];
    await openNewRecordForm(dependencies);
    await pressControls('左手', '痛み2', '写真を選ぶ');
    await typeText('メモ', '途中まで');

    dependencies = await restartApp(dependencies);
    await pressControls('新しい記録');
    expect(screen.getByText('1月10日 20:15 左手 写真2枚')).toBeOnTheScreen();
    await pressControls('続きから書く');
    await advanceTime(dependencies, DOUBLE_TAP_INTERVAL_MS);
    await pressControls('保存');

    expect(await readAllRecords(dependencies)).toMatchObject([
      { painLevel: 2, note: '途中まで', photos: [{}, {}] },
    ]);
    expect(await dependencies.fileStore.listFileNames('photos')).toHaveLength(6);
  });

  it('keeps the time at which the draft was written', async () => {
    await openNewRecordForm(dependencies);
    await pressControls('左手', '痛み2');
    dependencies.clock.advanceTime(DAY_MS);

    dependencies = await restartApp(dependencies);
    await pressControls('書きかけの記録があります', '保存');

    const [record] = await readAllRecords(dependencies);
    expect(record.recordedAt).toEqual(buildZonedTime(dependencies, '2027-01-10', '20:15'));
  });

  it('resumes an interrupted edit from Home', async () => {
    await openEditRecordForm(dependencies, await addRecord(dependencies, { painLevel: 1 }));
    await pressControls('痛み5');

    dependencies = await restartApp(dependencies);
    await pressControls('編集中の記録があります', '保存');

    expect(await readAllRecords(dependencies)).toMatchObject([{ painLevel: 5 }]);
  });

  it('has the photo that was taken while Android killed the process', async () => {
    const { photoPicker } = dependencies;
    photoPicker.takePhoto = () => new Promise(() => undefined);
    await openNewRecordForm(dependencies);
    await pressControls('カメラで撮る');
    photoPicker.pendingSelection = [{}];

    await restartApp(dependencies);
    await pressControls('書きかけの記録があります');

    expect(await findControl('写真1')).toBeOnTheScreen();
  });

  it('deletes a photo that nothing refers to, and keeps the draft’s', async () => {
    await openNewRecordForm(dependencies);
    await pressControls('カメラで撮る');
    const draftFiles = await dependencies.fileStore.listFileNames('photos');
    await addPhoto(dependencies);
    dependencies.clock.advanceTime(DAY_MS);

    await advanceTime(await restartApp(dependencies), 5000);

    expect(await dependencies.fileStore.listFileNames('photos')).toEqual(draftFiles);
  });
});

describe('leaving', () => {
  it('asks nothing and leaves no draft after a cancelled camera', async () => {
    dependencies.photoPicker.selection = [];
    await openNewRecordForm(dependencies);

    await pressControls('カメラで撮る', '戻る');

    expect(screen).toHavePathname('/');
    expect(await readAllDrafts(dependencies)).toEqual([]);
  });

  it('shows a kept draft on Home', async () => {
    await openNewRecordForm(dependencies);

    await pressControls('背中', '戻る', '下書きを残す');

    expect(await findControl('書きかけの記録があります')).toHaveTextContent(/背中/);
  });

  it('deletes a discarded draft with its photos', async () => {
    await openNewRecordForm(dependencies);

    await pressControls('カメラで撮る', '戻る', '破棄する');

    expect(await readAllDrafts(dependencies)).toEqual([]);
    expect(await dependencies.fileStore.listFileNames('photos')).toEqual([]);
  });
});

it('does not save an unfinished draft when a double tap on 続きから書く also presses 保存', async () => {
  await openNewRecordForm(dependencies);
  await pressControls('左手', '痛み2', '戻る', '下書きを残す', '新しい記録');

  await pressControls('続きから書く', '保存');

  expect(await readAllRecords(dependencies)).toHaveLength(0);
});

it('asks again before 破棄して新しく書く deletes photos', async () => {
  await openNewRecordForm(dependencies);
  await pressControls('カメラで撮る', '戻る', '下書きを残す', '新しい記録');

  await pressControls('破棄して新しく書く');
  expect(await dependencies.fileStore.listFileNames('photos')).toHaveLength(3);
  await pressControls('削除する');

  expect(screen.getByText('0 / 6枚')).toBeOnTheScreen();
  expect(await dependencies.fileStore.listFileNames('photos')).toEqual([]);
});

it('opens no form over an unparsable draft until the user discards it', async () => {
  await insertUnparsableDraft(dependencies);
  await openNewRecordForm(dependencies);
  expect(queryControl('痛み1')).toBeNull();
  expect(await readAllDrafts(dependencies)).toEqual([{ recordId: null, draft: null }]);

  await pressControls('破棄して新しく書く');

  expect(await findControl('痛み1')).toBeOnTheScreen();
});
