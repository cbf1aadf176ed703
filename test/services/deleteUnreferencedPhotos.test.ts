import { EMPTY_DRAFT } from '../../src/domain/recordDraft';
import { deleteUnreferencedPhotos } from '../../src/services/deleteUnreferencedPhotos';
import { storeDraft } from '../../src/services/drafts';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addPhoto, addRecord } from '../support/recordBuilders';
import { insertUnparsableDraft } from '../support/recordForm';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

/** Returns the time of the new launch. */
async function relaunch(): Promise<number> {
  dependencies.clock.advanceTime(1000);
  dependencies = await createFakeDependencies(dependencies);
  return dependencies.clock.getCurrentTime();
}

async function countPhotoFiles(): Promise<number> {
  const names = await dependencies.fileStore.listFileNames('photos');
  return names.filter((name) => name.endsWith('.jpg')).length;
}

it('deletes unreferenced files from before this launch, in every batch', async () => {
  for (let index = 0; index < 400; index += 1) await addPhoto(dependencies);
  const launchedAt = await relaunch();

  await deleteUnreferencedPhotos(dependencies, launchedAt);

  expect(await countPhotoFiles()).toBe(0);
});

it('keeps the photos of a record', async () => {
  await addRecord(dependencies, { photos: [await addPhoto(dependencies)] });
  const launchedAt = await relaunch();

  await deleteUnreferencedPhotos(dependencies, launchedAt);

  expect(await countPhotoFiles()).toBe(3);
});

it('keeps the photos of a draft', async () => {
  const draft = { ...EMPTY_DRAFT, photos: [await addPhoto(dependencies)] };
  await storeDraft(dependencies, { recordId: null, draft });
  const launchedAt = await relaunch();

  await deleteUnreferencedPhotos(dependencies, launchedAt);

  expect(await countPhotoFiles()).toBe(3);
});

it('keeps files that an import or a restore wrote in this launch', async () => {
  const launchedAt = await relaunch();
  await addPhoto(dependencies);

  await deleteUnreferencedPhotos(dependencies, launchedAt);

  expect(await countPhotoFiles()).toBe(3);
});

it('deletes nothing if this launch created the database', async () => {
  await addPhoto(dependencies);

  await deleteUnreferencedPhotos(dependencies, dependencies.clock.getCurrentTime() + 1000);

  expect(await countPhotoFiles()).toBe(3);
});

it('keeps the photos of a lost database at later launches too', async () => {
  await addPhoto(dependencies);
  await deleteUnreferencedPhotos(dependencies, dependencies.clock.getCurrentTime() + 1000);
  const launchedAt = await relaunch();

  await deleteUnreferencedPhotos(dependencies, launchedAt);

  expect(await countPhotoFiles()).toBe(3);
});

it('deletes nothing if a draft does not parse', async () => {
  await addPhoto(dependencies);
  await insertUnparsableDraft(dependencies);
  const launchedAt = await relaunch();

  await deleteUnreferencedPhotos(dependencies, launchedAt);

  expect(await countPhotoFiles()).toBe(3);
});

it('deletes nothing if the read fails', async () => {
  await addPhoto(dependencies);
  const launchedAt = await relaunch();
  jest.spyOn(dependencies.database, 'read').mockRejectedValue(new Error('disk I/O error'));

  await expect(deleteUnreferencedPhotos(dependencies, launchedAt)).rejects.toThrow('disk I/O');

  expect(await countPhotoFiles()).toBe(3);
});
