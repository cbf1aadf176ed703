import { readSiteSummaries } from '../../src/database/siteHistory';
import { readSitePhotoPage, SITE_PHOTO_PAGE_SIZE } from '../../src/database/sitePhotos';
import { listSitePhotoYears } from '../../src/services/photoComparison';
import { loadSiteHistory } from '../../src/services/siteHistory';
import { createFakeDependencies } from '../fakes';
import { addPhoto, addRecord, buildZonedTime } from '../support/recordBuilders';

let dependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

function loadHistory(bodySite, selection = {}) {
  return loadSiteHistory(dependencies, { bodySite, today: '2027-01-10', selection });
}

async function addPhotoOn(localDate, photoOverrides = {}) {
  await addRecord(dependencies, {
    recordedAt: buildZonedTime(dependencies, localDate),
    photos: [await addPhoto(dependencies, photoOverrides)],
  });
}

test.each([
  { bodySite: 'left_knee', expected: [1, 0] },
  { bodySite: null, expected: [1, 1] },
])(
  'a photo assigned to $bodySite counts $expected for the knee and the elbow',
  async ({ bodySite, expected }) => {
    await addRecord(dependencies, {
      bodySites: ['left_knee', 'right_elbow'],
      photos: [await addPhoto(dependencies, { bodySite })],
    });

    const histories = [await loadHistory('left_knee'), await loadHistory('right_elbow')];

    expect(histories.map(({ figures }) => figures.photoCount)).toEqual(expected);
  },
);

test('a site with no record has no history', async () => {
  await addRecord(dependencies);

  expect(await loadHistory('back')).toBeNull();
});

test('a day has the highest pain and itch of its records', async () => {
  await addRecord(dependencies, { painLevel: 4, itchLevel: null });
  await addRecord(dependencies, { painLevel: 1, itchLevel: 3 });

  const { days } = await loadHistory('left_hand');

  expect(days).toEqual([{ localDate: '2027-01-10', painLevel: 4, itchLevel: 3 }]);
});

test('the comparison orders photos by their EXIF date', async () => {
  await addPhotoOn('2027-01-05');
  await addPhotoOn('2027-01-10', { exifTakenAt: buildZonedTime(dependencies, '2022-08-14') });

  const { comparison } = await loadHistory('left_hand');

  expect(comparison.older.takenAt.localDate).toBe('2022-08-14');
});

test('two chosen photos are returned in date order', async () => {
  await addPhotoOn('2027-01-01');
  await addPhotoOn('2027-01-05');

  const { comparison } = await loadHistory('left_hand', { older: 2, newer: 1 });

  expect([comparison.older.id, comparison.newer.id]).toEqual([1, 2]);
});

test('a chosen photo that no longer exists falls back to the earliest', async () => {
  await addPhotoOn('2027-01-01');
  await addPhotoOn('2027-01-05');

  const { comparison } = await loadHistory('left_hand', { older: 99 });

  expect(comparison.older.id).toBe(1);
});

test('the summary has the pain of the latest record, not of the last one saved', async () => {
  await addRecord(dependencies, { painLevel: 1 });
  await addRecord(dependencies, {
    painLevel: 5,
    recordedAt: buildZonedTime(dependencies, '2027-01-01'),
  });

  const summaries = await dependencies.database.read(readSiteSummaries);

  expect(summaries).toEqual([
    { bodySite: 'left_hand', recordCount: 2, lastDate: '2027-01-10', lastPainLevel: 1 },
  ]);
});

test('photo pages neither skip nor repeat photos that share a time', async () => {
  const photoCount = SITE_PHOTO_PAGE_SIZE + 2;
  for (let index = 0; index < photoCount; index += 1) await addPhotoOn('2027-01-01');
  const readPage = (cursor) =>
    dependencies.database.read((sql) => readSitePhotoPage(sql, 'left_hand', 'newestFirst', cursor));

  const firstPage = await readPage(null);
  const secondPage = await readPage(firstPage.nextCursor);

  const ids = [...firstPage.photos, ...secondPage.photos].map(({ id }) => id);
  expect(ids).toEqual(Array.from({ length: photoCount }, (_, index) => photoCount - index));
});

test('the years to pick from leave out those with no photo', async () => {
  await addPhotoOn('2027-01-05');
  await addPhotoOn('2026-12-31');
  await addPhotoOn('2026-03-01');
  await addPhotoOn('2027-01-10', { exifTakenAt: buildZonedTime(dependencies, '2000-01-01') });

  expect(await listSitePhotoYears(dependencies, 'left_hand')).toEqual([2000, 2026, 2027]);
});
