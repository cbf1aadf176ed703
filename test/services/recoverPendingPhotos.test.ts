import { PHOTO_VARIANTS } from '../../src/constants/photoVariants';
import { EMPTY_DRAFT } from '../../src/domain/recordDraft';
import { storeDraft } from '../../src/services/drafts';
import { recoverPendingPhotos } from '../../src/services/recoverPendingPhotos';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addRecord } from '../support/recordBuilders';
import { readAllDrafts } from '../support/recordForm';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

it('imports the pending photo into the draft that was stored last', async () => {
  const recordId = await addRecord(dependencies);
  await storeDraft(dependencies, { recordId: null, draft: EMPTY_DRAFT });
  dependencies.clock.advanceTime(1000);
  await storeDraft(dependencies, { recordId, draft: EMPTY_DRAFT });
  dependencies.photoPicker.pendingSelection = [{}];

  await recoverPendingPhotos(dependencies);

  expect(await readAllDrafts(dependencies)).toMatchObject([
    { recordId, draft: { photos: [{}], pendingPhotos: [] } },
    { recordId: null, draft: { photos: [] } },
  ]);
});

it('deletes the picker’s copy of an imported photo, which may hold GPS tags', async () => {
  await storeDraft(dependencies, { recordId: null, draft: EMPTY_DRAFT });
  dependencies.photoPicker.pendingSelection = [{}];

  await recoverPendingPhotos(dependencies);

  expect(dependencies.fileStore.moduleCacheFiles.size).toBe(0);
  expect(await dependencies.fileStore.listFileNames('photos')).toHaveLength(PHOTO_VARIANTS.length);
});

it('leaves the photo pending, with its source, if the import fails', async () => {
  await storeDraft(dependencies, { recordId: null, draft: EMPTY_DRAFT });
  dependencies.photoPicker.pendingSelection = [{}];
  dependencies.fileStore.availableBytes = 0;

  await expect(recoverPendingPhotos(dependencies)).rejects.toThrow('No space');

  expect(await readAllDrafts(dependencies)).toMatchObject([{ draft: { pendingPhotos: [{}] } }]);
  expect(await dependencies.fileStore.listFileNames('photos')).toHaveLength(1);
});
