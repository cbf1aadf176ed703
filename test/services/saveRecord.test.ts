import { NEW_RECORD_DRAFT_ID } from '../../src/constants/drafts';
import { readLatestRecord } from '../../src/database/records';
import { formatDateTime } from '../../src/domain/dateFormat';
import { listPhotoFiles } from '../../src/domain/photoFiles';
import { toWallTime } from '../../src/domain/time';
import { deleteRecord } from '../../src/services/deleteRecord';
import { saveRecord } from '../../src/services/saveRecord';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import {
  addDressingType,
  addPhoto,
  addRecord,
  buildRecordInput,
  changeRecord,
  readStock,
  readStoredRecord,
} from '../support/recordBuilders';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

async function addDraft(recordId: number): Promise<void> {
  await dependencies.database.write((sql) =>
    sql.run("INSERT INTO drafts (record_id, content, updated_at) VALUES (?, '{}', 0)", [recordId]),
  );
}

async function listDraftIds(): Promise<number[]> {
  const rows = await dependencies.database.read((sql) =>
    sql.getAll<{ record_id: number }>('SELECT record_id FROM drafts'),
  );
  return rows.map((row) => row.record_id);
}

function listStoredFileNames(): Promise<string[]> {
  return dependencies.fileStore.listFileNames('photos');
}

describe('a new record', () => {
  it('reads back with every field as given', async () => {
    const dressingTypeId = await addDressingType(dependencies);
    const input = buildRecordInput(dependencies, {
      bodySites: ['right_knee', 'back'],
      painLevel: 4,
      itchLevel: 0,
      skinConditions: ['blister', 'pus'],
      note: ' ＡＢＣ "引用" \';--\n{{count}} ',
      photos: [await addPhoto(dependencies, { bodySite: 'back' }), await addPhoto(dependencies)],
      dressingUses: [{ dressingTypeId, count: 3 }],
    });

    const { recordId } = await saveRecord(dependencies, { recordId: null, input });

    expect(await readStoredRecord(dependencies, recordId)).toMatchObject(input);
  });

  it('still reads 3月10日 8:00 in Honolulu after being saved in Tokyo', async () => {
    dependencies.clock.setTime('2027-03-10T08:00:00+09:00');
    const recordId = await addRecord(dependencies);

    dependencies.clock.setTimeZone('Pacific/Honolulu');

    const { recordedAt } = await readStoredRecord(dependencies, recordId);
    expect(formatDateTime(toWallTime(recordedAt), '2027-03-09')).toBe('3月10日 8:00');
  });

  it('deletes the new-record draft and keeps an edit draft', async () => {
    const editedRecordId = await addRecord(dependencies);
    await addDraft(editedRecordId);
    await addDraft(NEW_RECORD_DRAFT_ID);

    await addRecord(dependencies);

    expect(await listDraftIds()).toEqual([editedRecordId]);
  });
});

describe('an edit', () => {
  it('keeps createdAt and moves updatedAt', async () => {
    const createdAt = dependencies.clock.getCurrentTime();
    const recordId = await addRecord(dependencies);
    dependencies.clock.advanceTime(1000);

    await changeRecord(dependencies, recordId, { painLevel: 5 });

    expect(await readStoredRecord(dependencies, recordId)).toMatchObject({
      createdAt,
      updatedAt: createdAt + 1000,
    });
  });

  it('deletes its own draft and keeps the new-record draft', async () => {
    const recordId = await addRecord(dependencies);
    await addDraft(recordId);
    await addDraft(NEW_RECORD_DRAFT_ID);

    await changeRecord(dependencies, recordId, { painLevel: 5 });

    expect(await listDraftIds()).toEqual([NEW_RECORD_DRAFT_ID]);
  });

  it('deletes the files of a removed photo only', async () => {
    const keptPhoto = await addPhoto(dependencies);
    const recordId = await addRecord(dependencies, {
      photos: [await addPhoto(dependencies), keptPhoto],
    });

    await changeRecord(dependencies, recordId, { photos: [keptPhoto] });

    expect(await listStoredFileNames()).toEqual(
      listPhotoFiles(keptPhoto.fileName).map((file) => file.name),
    );
  });

  it('succeeds even if a removed photo file cannot be deleted', async () => {
    const recordId = await addRecord(dependencies, { photos: [await addPhoto(dependencies)] });
    jest.spyOn(dependencies.fileStore, 'deleteFile').mockRejectedValue(new Error('File is locked'));

    await changeRecord(dependencies, recordId, { photos: [] });

    expect((await readStoredRecord(dependencies, recordId)).photos).toEqual([]);
  });

  it('keeps the files of a removed photo if the commit fails', async () => {
    const recordId = await addRecord(dependencies, { photos: [await addPhoto(dependencies)] });
    dependencies.sqliteDriver.isDiskFull = true;

    await expect(changeRecord(dependencies, recordId, { photos: [] })).rejects.toThrow(
      'disk is full',
    );

    expect(await listStoredFileNames()).toHaveLength(3);
  });

  it('rejects for a deleted record and leaves the stock unchanged', async () => {
    const dressingTypeId = await addDressingType(dependencies, { stock: 10 });
    const recordId = await addRecord(dependencies);
    await deleteRecord(dependencies, recordId);
    const input = buildRecordInput(dependencies, { dressingUses: [{ dressingTypeId, count: 3 }] });

    await expect(saveRecord(dependencies, { recordId, input })).rejects.toThrow('has no row');

    expect(await readStock(dependencies, dressingTypeId)).toBe(10);
  });
});

describe('a real SQLITE_FULL', () => {
  // This note and its search text need more than the one page that the table has.
  const LONG_NOTE = 'あ'.repeat(1000);
  let dressingTypeId: number;

  function setMaxPageCount(pageCount: number): Promise<void> {
    return dependencies.database.read((sql) => sql.execute(`PRAGMA max_page_count = ${pageCount}`));
  }

  function addLongRecord(): Promise<number> {
    return addRecord(dependencies, {
      note: LONG_NOTE,
      dressingUses: [{ dressingTypeId, count: 3 }],
    });
  }

  beforeEach(async () => {
    dressingTypeId = await addDressingType(dependencies, { stock: 10 });
    await addDraft(NEW_RECORD_DRAFT_ID);
    await setMaxPageCount(1);
  });

  it('leaves the records, the stock and the draft unchanged', async () => {
    await expect(addLongRecord()).rejects.toThrow('database or disk is full');

    expect(await dependencies.database.read(readLatestRecord)).toBeNull();
    expect(await readStock(dependencies, dressingTypeId)).toBe(10);
    expect(await listDraftIds()).toEqual([NEW_RECORD_DRAFT_ID]);
  });

  it('saves and deducts once when retried with space', async () => {
    await expect(addLongRecord()).rejects.toThrow('database or disk is full');
    await setMaxPageCount(10_000);

    const recordId = await addLongRecord();

    expect((await readStoredRecord(dependencies, recordId)).note).toBe(LONG_NOTE);
    expect(await readStock(dependencies, dressingTypeId)).toBe(7);
  });
});
