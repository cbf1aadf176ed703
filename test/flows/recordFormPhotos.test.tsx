import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { findControl, pressControls, queryControl, restartApp } from '../support';
import { addPhoto, addRecord, buildZonedTime } from '../support/recordBuilders';
import { openEditRecordForm, openNewRecordForm, readAllRecords } from '../support/recordForm';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

function listImageUris(): string[] {
  return screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);
}

describe('adding', () => {
  it('stops at six photos', async () => {
    dependencies.photoPicker.selection = [{}, {}, {}, {}];
    await openNewRecordForm(dependencies);

    await pressControls('写真を選ぶ', '写真を選ぶ');

    expect(screen.getByText('6 / 6枚')).toBeOnTheScreen();
    expect(await findControl('カメラで撮る')).toBeDisabled();
  });

  it('deletes the picker’s copy, which may hold GPS tags', async () => {
    await openNewRecordForm(dependencies);

    await pressControls('カメラで撮る');

    expect(await findControl('写真1')).toBeOnTheScreen();
    expect(dependencies.fileStore.moduleCacheFiles.size).toBe(0);
  });

  it('keeps the other photos when one cannot be read', async () => {
    dependencies.photoPicker.selection = [{}, { isCorrupt: true }, {}];
    await openNewRecordForm(dependencies);

    await pressControls('左手', '痛み1', '写真を選ぶ', '取り込みをやめる', '削除する', '保存');

    expect((await readAllRecords(dependencies))[0].photos).toHaveLength(2);
  });

  it('links to the settings after a denied permission', async () => {
    dependencies.photoPicker.isDenied = true;
    await openNewRecordForm(dependencies);

    await pressControls('カメラで撮る', '設定を開く');

    expect(dependencies.systemSettings.openedPages).toEqual(['app']);
  });

  it('saves without photos after a denied permission', async () => {
    dependencies.photoPicker.isDenied = true;
    await openNewRecordForm(dependencies);

    await pressControls('左手', '痛み1', 'カメラで撮る', '保存');

    expect(await readAllRecords(dependencies)).toMatchObject([{ photos: [] }]);
  });

  it('shows saved and draft photos after the document directory moves', async () => {
    await openNewRecordForm(dependencies);
    await pressControls('左手', '痛み1', 'カメラで撮る', '保存して次へ', '左手', 'カメラで撮る');
    dependencies.fileStore.moveDocumentRoot();

    await restartApp(dependencies, '/record-form?resume=true');

    const images = listImageUris().map((uri) => dependencies.fileStore.readUri(uri));
    expect(images).toEqual([expect.any(Uint8Array), expect.any(Uint8Array)]);
  });
});

describe('the viewer', () => {
  it('assigns a photo to one of several sites', async () => {
    await openNewRecordForm(dependencies);
    await pressControls('左手', '右手', '痛み1', 'カメラで撮る');

    await pressControls('写真1', '右手', '戻る', '保存');

    expect(await readAllRecords(dependencies)).toMatchObject([
      { photos: [{ bodySite: 'right_hand' }] },
    ]);
  });

  it('offers no assignment for a record with one site', async () => {
    await openNewRecordForm(dependencies);

    await pressControls('左手', 'カメラで撮る', '写真1');

    expect(await findControl('この写真を削除')).toBeOnTheScreen();
    expect(queryControl('すべての部位')).toBeNull();
  });

  it('clears the sensitive mark that a buttocks photo gets by default', async () => {
    await addRecord(dependencies, { bodySites: ['buttocks'] });
    await openNewRecordForm(dependencies);
    await pressControls('痛み1', 'カメラで撮る', '写真1');
    expect(await findControl('デリケートな写真')).toBeChecked();

    await pressControls('デリケートな写真', '戻る', '保存');

    expect((await readAllRecords(dependencies))[1].photos).toMatchObject([{ isSensitive: false }]);
  });

  it('deletes the files of an unsaved photo that is removed', async () => {
    await openNewRecordForm(dependencies);

    await pressControls('カメラで撮る', '写真1', 'この写真を削除', '削除する');

    expect(await dependencies.fileStore.listFileNames('photos')).toEqual([]);
  });

  it('keeps a removed photo when the edit is cancelled', async () => {
    const photo = await addPhoto(dependencies);
    const recordId = await addRecord(dependencies, { photos: [photo] });
    await openEditRecordForm(dependencies, recordId);
    await pressControls('写真1', 'この写真を削除', '削除する');

    await pressControls('戻る', '破棄する');

    expect(screen).toHavePathname(`/record/${recordId}`);
    expect(await readAllRecords(dependencies)).toMatchObject([{ photos: [photo] }]);
    expect(await dependencies.fileStore.listFileNames('photos')).toHaveLength(3);
  });
});

describe('the earlier photo', () => {
  async function openFormAfterPhoto(isSensitive: boolean): Promise<void> {
    await addRecord(dependencies, {
      recordedAt: buildZonedTime(dependencies, '2027-01-08'),
      photos: [await addPhoto(dependencies, { isSensitive })],
    });
    await openNewRecordForm(dependencies);
  }

  it('appears with its date', async () => {
    await openFormAfterPhoto(false);

    expect(await findControl('左手の前回の写真')).toHaveTextContent(/1月8日（金）/);
    expect(listImageUris()).toHaveLength(1);
  });

  it('is a neutral tile until it is opened, if it is sensitive', async () => {
    await openFormAfterPhoto(true);
    expect(listImageUris()).toEqual([]);

    await pressControls('左手の前回の写真');

    expect(listImageUris()).toEqual([expect.stringContaining('.full.jpg')]);
  });
});
