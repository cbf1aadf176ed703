import { EMPTY_DRAFT } from '../../src/domain/recordDraft';
import {
  closeForm,
  createRecordForm,
  updateDraft,
  type RecordForm,
} from '../../src/state/recordForm/form';
import { addPhotos } from '../../src/state/recordForm/photos';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addRecord } from '../support/recordBuilders';
import { readAllDrafts } from '../support/recordForm';

let dependencies: FakeDependencies;
let form: RecordForm;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
  form = createRecordForm({ dependencies, recordId: null, initialDraft: EMPTY_DRAFT });
});

it('leaves no draft row after changes just before and during a save', async () => {
  updateDraft(form, () => ({ note: 'before' }));
  const saving = closeForm(form, () => addRecord(dependencies));
  updateDraft(form, () => ({ note: 'during' }));

  await saving;

  expect(await readAllDrafts(dependencies)).toEqual([]);
});

it('stores a change made during a save that fails', async () => {
  const saving = closeForm(form, () => Promise.reject(new Error('disk I/O error')));
  updateDraft(form, () => ({ note: 'during' }));

  await expect(saving).rejects.toThrow('disk I/O error');

  expect(await readAllDrafts(dependencies)).toMatchObject([{ draft: { note: 'during' } }]);
});

it('does not open the camera if the draft cannot be stored first', async () => {
  const takePhoto = jest.spyOn(dependencies.photoPicker, 'takePhoto');
  dependencies.sqliteDriver.isDiskFull = true;

  await expect(addPhotos(form, 'camera')).rejects.toThrow('disk is full');

  expect(takePhoto).not.toHaveBeenCalled();
});
