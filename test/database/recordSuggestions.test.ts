import {
  readEarlierPhotos,
  readFrequentSites,
  readPreviousDressingUses,
} from '../../src/database/recordSuggestions';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addDressingType, addPhoto, addRecord, buildZonedTime } from '../support/recordBuilders';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

it('ranks sites by their use in the latest 100 records', async () => {
  await addRecord(dependencies, { bodySites: ['head'] });
  for (let index = 0; index < 99; index += 1)
    await addRecord(dependencies, { bodySites: ['neck'] });
  await addRecord(dependencies, { bodySites: ['back'] });

  expect(await dependencies.database.read(readFrequentSites)).toEqual(['neck', 'back']);
});

it('prefers the previous dressings of the same site to those of a later record', async () => {
  const dressingTypeId = await addDressingType(dependencies);
  await addRecord(dependencies, {
    bodySites: ['neck'],
    dressingUses: [{ dressingTypeId, count: 1 }],
  });
  await addRecord(dependencies, {
    bodySites: ['back'],
    dressingUses: [{ dressingTypeId, count: 4 }],
  });

  const uses = await dependencies.database.read((sql) =>
    readPreviousDressingUses(sql, { recordId: null, bodySites: ['neck'] }),
  );

  expect(uses).toEqual([{ dressingTypeId, count: 1 }]);
});

describe('readEarlierPhotos', () => {
  it('returns each site’s own latest photo', async () => {
    const sharedPhoto = await addPhoto(dependencies);
    const neckPhoto = await addPhoto(dependencies, { bodySite: 'neck' });
    const bodySites = ['back', 'neck', 'head'] as const;
    await addRecord(dependencies, { bodySites: [...bodySites], photos: [sharedPhoto, neckPhoto] });

    const photos = await dependencies.database.read((sql) =>
      readEarlierPhotos(sql, { recordId: null, bodySites }, null),
    );

    expect(photos).toMatchObject([
      { photo: sharedPhoto, bodySites: ['back', 'head'] },
      { photo: neckPhoto, bodySites: ['neck'] },
    ]);
  });

  it('skips the edited record’s own photos and later ones', async () => {
    const addRecordOn = async (date: string): Promise<number> =>
      addRecord(dependencies, {
        recordedAt: buildZonedTime(dependencies, date),
        photos: [await addPhoto(dependencies)],
      });
    const earlierId = await addRecordOn('2027-01-01');
    const recordId = await addRecordOn('2027-01-02');
    await addRecordOn('2027-01-03');
    const { epochMs } = buildZonedTime(dependencies, '2027-01-02');

    const photos = await dependencies.database.read((sql) =>
      readEarlierPhotos(sql, { recordId, bodySites: ['left_hand'] }, epochMs),
    );

    expect(photos).toMatchObject([{ photo: { recordId: earlierId } }]);
  });
});
