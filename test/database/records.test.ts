import { readLatestRecord, readRecord, readRecordsInPeriod } from '../../src/database/records';
import type { BodySite } from '../../src/types/bodySite';
import type { CareRecord } from '../../src/types/record';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addDressingType, addPhoto, addRecord, buildZonedTime } from '../support/recordBuilders';

const PERIOD = { startDate: '2027-01-05', endDate: '2027-01-10' };

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

function addRecordAt(localDate: string, time: string): Promise<number> {
  return addRecord(dependencies, { recordedAt: buildZonedTime(dependencies, localDate, time) });
}

function readPeriod(bodySite: BodySite | null): Promise<CareRecord[]> {
  return dependencies.database.read((sql) => readRecordsInPeriod(sql, PERIOD, bodySite));
}

it('readRecord returns null for an unknown id', async () => {
  expect(await dependencies.database.read((sql) => readRecord(sql, 99))).toBeNull();
});

it('readLatestRecord orders by recordedAt, not by insertion order', async () => {
  const latestId = await addRecordAt('2027-01-10', '08:00');
  await addRecordAt('2027-01-09', '20:00');

  expect(await dependencies.database.read(readLatestRecord)).toMatchObject({ id: latestId });
});

describe('readRecordsInPeriod', () => {
  it('includes both end dates, oldest first', async () => {
    await addRecordAt('2027-01-11', '00:10');
    const lastId = await addRecordAt('2027-01-10', '23:59');
    const firstId = await addRecordAt('2027-01-05', '00:00');
    await addRecordAt('2027-01-04', '23:59');

    expect(await readPeriod(null)).toMatchObject([{ id: firstId }, { id: lastId }]);
  });

  it('selects by site and keeps the other sites of a match', async () => {
    await addRecord(dependencies, { bodySites: ['back'] });
    await addRecord(dependencies, { bodySites: ['back', 'left_knee'] });

    expect(await readPeriod('left_knee')).toMatchObject([{ bodySites: ['back', 'left_knee'] }]);
  });

  it('gives each record its own photos and dressings', async () => {
    const photos = [await addPhoto(dependencies)];
    const dressingUses = [{ dressingTypeId: await addDressingType(dependencies), count: 2 }];
    await addRecord(dependencies, { photos });
    await addRecord(dependencies, { dressingUses });

    expect(await readPeriod(null)).toMatchObject([
      { photos, dressingUses: [] },
      { photos: [], dressingUses },
    ]);
  });

  it('runs three queries for ten records', async () => {
    for (let index = 0; index < 10; index += 1) await addRecord(dependencies);

    const queryCount = await dependencies.database.read(async (sql) => {
      const getAll = jest.spyOn(sql, 'getAll');
      await readRecordsInPeriod(sql, PERIOD, null);
      return getAll.mock.calls.length;
    });

    expect(queryCount).toBe(3);
  });
});
