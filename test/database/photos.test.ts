import { updatePhotoSensitivity } from '../../src/database/photos';
import type { Photo } from '../../src/types/photo';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import {
  addPhoto,
  addRecord,
  buildZonedTime,
  changeRecord,
  readStoredRecord,
} from '../support/recordBuilders';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

async function listPhotos(recordId: number): Promise<Photo[]> {
  return (await readStoredRecord(dependencies, recordId)).photos;
}

function listPhotoSites(): Promise<{ body_site: string; taken_at: number }[]> {
  return dependencies.database.read((sql) =>
    sql.getAll('SELECT body_site, taken_at FROM photo_sites ORDER BY body_site'),
  );
}

describe('site assignment', () => {
  it('lists an assigned photo under that site only', async () => {
    const photo = await addPhoto(dependencies, { bodySite: 'left_knee' });

    await addRecord(dependencies, { bodySites: ['left_knee', 'right_elbow'], photos: [photo] });

    expect(await listPhotoSites()).toMatchObject([{ body_site: 'left_knee' }]);
  });

  it('lists an unassigned photo under every site of its record', async () => {
    const photo = await addPhoto(dependencies);

    await addRecord(dependencies, { bodySites: ['left_knee', 'right_elbow'], photos: [photo] });

    expect(await listPhotoSites()).toMatchObject([
      { body_site: 'left_knee' },
      { body_site: 'right_elbow' },
    ]);
  });

  it('is cleared when an edit removes that site', async () => {
    const photo = await addPhoto(dependencies, { bodySite: 'left_knee' });
    const recordId = await addRecord(dependencies, {
      bodySites: ['left_knee', 'right_elbow'],
      photos: [photo],
    });

    await changeRecord(dependencies, recordId, { bodySites: ['right_elbow'] });

    expect(await listPhotos(recordId)).toMatchObject([{ bodySite: null }]);
    expect(await listPhotoSites()).toMatchObject([{ body_site: 'right_elbow' }]);
  });
});

describe('isSensitive', () => {
  it('stays set when an edit removes the sensitive site', async () => {
    const photo = await addPhoto(dependencies, { bodySite: 'buttocks', isSensitive: true });
    const recordId = await addRecord(dependencies, {
      bodySites: ['buttocks', 'back'],
      photos: [photo],
    });

    await changeRecord(dependencies, recordId, { bodySites: ['back'] });

    expect(await listPhotos(recordId)).toMatchObject([{ isSensitive: true }]);
  });

  it('changes for the given photo only', async () => {
    const recordId = await addRecord(dependencies, {
      photos: [await addPhoto(dependencies), await addPhoto(dependencies)],
    });
    const [photoId = 0] = (await listPhotos(recordId)).map((photo) => photo.id);

    await dependencies.database.write((sql) => updatePhotoSensitivity(sql, photoId, true));

    expect(await listPhotos(recordId)).toMatchObject([
      { isSensitive: true },
      { isSensitive: false },
    ]);
  });
});

describe('an edit', () => {
  it('keeps the ids of photos that it reorders', async () => {
    const recordId = await addRecord(dependencies, {
      photos: [await addPhoto(dependencies), await addPhoto(dependencies)],
    });
    const reversedPhotos = (await listPhotos(recordId)).reverse();

    await changeRecord(dependencies, recordId, { photos: reversedPhotos });

    expect(await listPhotos(recordId)).toEqual(reversedPhotos);
  });

  it('keeps the id of a photo that a new one is put before', async () => {
    const recordId = await addRecord(dependencies, { photos: [await addPhoto(dependencies)] });
    const storedPhotos = await listPhotos(recordId);

    await changeRecord(dependencies, recordId, {
      photos: [await addPhoto(dependencies), ...storedPhotos],
    });

    expect((await listPhotos(recordId)).slice(1)).toEqual(storedPhotos);
  });

  it('moves a photo without an EXIF date to the new time', async () => {
    const recordId = await addRecord(dependencies, { photos: [await addPhoto(dependencies)] });
    const recordedAt = buildZonedTime(dependencies, '2027-01-05');

    await changeRecord(dependencies, recordId, { recordedAt });

    expect(await listPhotos(recordId)).toMatchObject([{ takenAt: recordedAt, exifTakenAt: null }]);
    expect(await listPhotoSites()).toMatchObject([{ taken_at: recordedAt.epochMs }]);
  });

  it('leaves a photo with an EXIF date at that date', async () => {
    const exifTakenAt = buildZonedTime(dependencies, '2026-12-24');
    const recordId = await addRecord(dependencies, {
      photos: [await addPhoto(dependencies, { exifTakenAt })],
    });

    await changeRecord(dependencies, recordId, {
      recordedAt: buildZonedTime(dependencies, '2027-01-05'),
    });

    expect(await listPhotos(recordId)).toMatchObject([{ takenAt: exifTakenAt, exifTakenAt }]);
  });
});
