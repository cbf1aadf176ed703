import { deleteDressingType } from '../../src/database/dressingTypes';
import { EMPTY_DRAFT } from '../../src/domain/recordDraft';
import { storeDraft } from '../../src/services/drafts';
import { loadRecordForm } from '../../src/services/loadRecordForm';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addDressingType, addPhoto, addRecord } from '../support/recordBuilders';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

it('preselects the sites of the latest record and nothing else', async () => {
  await addRecord(dependencies, { bodySites: ['neck'], note: '前回', itchLevel: 3 });

  const start = await loadRecordForm(dependencies, { recordId: null });

  expect(start?.initialDraft).toEqual({
    ...EMPTY_DRAFT,
    bodySites: ['neck'],
    preselectedSites: ['neck'],
  });
});

it('drops a draft’s count of a type that was deleted since', async () => {
  const dressingTypeId = await addDressingType(dependencies);
  const draft = { ...EMPTY_DRAFT, dressingUses: [{ dressingTypeId, countText: '2' }] };
  await storeDraft(dependencies, { recordId: null, draft });
  await dependencies.database.write((sql) => deleteDressingType(sql, dressingTypeId));

  const start = await loadRecordForm(dependencies, { recordId: null });

  expect(start?.storedEntry?.draft?.dressingUses).toEqual([]);
});

it('does not let an older edit draft clear a saved photo’s sensitive mark', async () => {
  const photo = await addPhoto(dependencies, { isSensitive: true });
  const recordId = await addRecord(dependencies, { photos: [photo] });
  const draft = { ...EMPTY_DRAFT, photos: [{ ...photo, isSensitive: false }] };
  await storeDraft(dependencies, { recordId, draft });

  const start = await loadRecordForm(dependencies, { recordId });

  expect(start?.storedEntry?.draft?.photos).toEqual([photo]);
});
