import { screen } from '@testing-library/react-native';

import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { DEFAULT_AVAILABLE_BYTES } from '../fakes/fileStore';
import { findControl, pressControls, restartApp, typeText } from '../support';
import { addDressingType, readStock } from '../support/recordBuilders';
import { openNewRecordForm, readAllRecords } from '../support/recordForm';

/** With its search text, it needs more than one new database page. */
const LONG_NOTE = '傷'.repeat(1000);

let dependencies: FakeDependencies;
let dressingTypeId: number;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
  dressingTypeId = await addDressingType(dependencies, { stock: 10 });
  await openNewRecordForm(dependencies);
  await pressControls('左手', '痛み4', 'ガーゼ', '増やす');
});

/** SQLite raises a limit below the current size to that size. */
function setMaxPageCount(pageCount: number): Promise<void> {
  return dependencies.database.read((sql) => sql.execute(`PRAGMA max_page_count = ${pageCount}`));
}

describe('a real SQLITE_FULL during save', () => {
  beforeEach(async () => {
    await pressControls('カメラで撮る');
    await setMaxPageCount(1);
    await typeText('メモ', LONG_NOTE);
    await pressControls('保存');
  });

  it('names the cause and changes neither records nor stock', async () => {
    expect(screen.getByText('端末の空き容量が足りません')).toBeOnTheScreen();
    expect(await readAllRecords(dependencies)).toEqual([]);
    expect(await readStock(dependencies, dressingTypeId)).toBe(10);
  });

  it('keeps the whole form, which saves once there is space', async () => {
    await setMaxPageCount(100_000);

    await pressControls('閉じる', '保存');

    expect(await readAllRecords(dependencies)).toMatchObject([
      { bodySites: ['left_hand'], painLevel: 4, note: LONG_NOTE, photos: [{}] },
    ]);
    expect(await readStock(dependencies, dressingTypeId)).toBe(9);
  });
});

describe('a failing photo write', () => {
  beforeEach(async () => {
    dependencies.fileStore.availableBytes = 0;
    await pressControls('カメラで撮る', '保存');
  });

  it('names the cause and does not save the record without the photo', async () => {
    expect(screen.getByText(/端末の空き容量が足りません/)).toBeOnTheScreen();
    expect(await readAllRecords(dependencies)).toEqual([]);
    expect(await readStock(dependencies, dressingTypeId)).toBe(10);
  });

  it('saves the form with that photo once there is space', async () => {
    dependencies.fileStore.availableBytes = DEFAULT_AVAILABLE_BYTES;

    await pressControls('保存');

    expect(await readAllRecords(dependencies)).toMatchObject([{ painLevel: 4, photos: [{}] }]);
    expect(await readStock(dependencies, dressingTypeId)).toBe(9);
  });

  it('can still import that photo after a restart', async () => {
    dependencies.fileStore.availableBytes = DEFAULT_AVAILABLE_BYTES;
    await restartApp(dependencies);

    await pressControls('書きかけの記録があります', 'もう一度試す');

    expect(await findControl('写真1')).toBeOnTheScreen();
  });
});

it('warns while the draft cannot be stored', async () => {
  dependencies.sqliteDriver.isDiskFull = true;

  await pressControls('痛み5');

  expect(screen.getByText('下書きを残せていません')).toBeOnTheScreen();
});
