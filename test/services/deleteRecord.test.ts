import { EMPTY_DRAFT } from '../../src/domain/recordDraft';
import { deleteRecord } from '../../src/services/deleteRecord';
import { storeDraft } from '../../src/services/drafts';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import {
  addDressingType,
  addDressingUse,
  addPendingPhoto,
  addPhoto,
  addRecord,
  readStock,
} from '../support/recordBuilders';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

it.each(['records', 'record_sites', 'photos', 'photo_sites', 'dressing_uses', 'drafts'])(
  'leaves no row in %s',
  async (table) => {
    const recordId = await addRecord(dependencies, {
      photos: [await addPhoto(dependencies)],
      dressingUses: [{ dressingTypeId: await addDressingType(dependencies), count: 2 }],
    });
    await dependencies.database.write((sql) =>
      sql.run("INSERT INTO drafts (record_id, content, updated_at) VALUES (?, '{}', 0)", [
        recordId,
      ]),
    );

    await deleteRecord(dependencies, recordId);

    expect(await dependencies.database.read((sql) => sql.getAll(`SELECT * FROM ${table}`))).toEqual(
      [],
    );
  },
);

it('deletes every variant of the photos', async () => {
  const recordId = await addRecord(dependencies, { photos: [await addPhoto(dependencies)] });

  await deleteRecord(dependencies, recordId);

  expect(await dependencies.fileStore.listFileNames('photos')).toEqual([]);
});

it('deletes a photo that only the edit draft has', async () => {
  const recordId = await addRecord(dependencies);
  const photos = [await addPhoto(dependencies)];
  await storeDraft(dependencies, { recordId, draft: { ...EMPTY_DRAFT, photos } });

  await deleteRecord(dependencies, recordId);

  expect(await dependencies.fileStore.listFileNames('photos')).toEqual([]);
});

it('deletes the source of a photo that is pending in the edit draft', async () => {
  const recordId = await addRecord(dependencies);
  const pendingPhotos = [await addPendingPhoto(dependencies)];
  await storeDraft(dependencies, { recordId, draft: { ...EMPTY_DRAFT, pendingPhotos } });

  await deleteRecord(dependencies, recordId);

  expect(await dependencies.fileStore.listFileNames('photos')).toEqual([]);
});

it('keeps the photo files if the commit fails', async () => {
  const recordId = await addRecord(dependencies, { photos: [await addPhoto(dependencies)] });
  dependencies.sqliteDriver.isDiskFull = true;

  await expect(deleteRecord(dependencies, recordId)).rejects.toThrow('disk is full');

  expect(await dependencies.fileStore.listFileNames('photos')).toHaveLength(3);
});

it('returns the stock once when called twice at the same time', async () => {
  const typeId = await addDressingType(dependencies, { stock: 10 });
  const recordId = await addDressingUse(dependencies, typeId, 2);

  await Promise.all([deleteRecord(dependencies, recordId), deleteRecord(dependencies, recordId)]);

  expect(await readStock(dependencies, typeId)).toBe(10);
});
