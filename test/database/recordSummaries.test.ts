import {
  readRecordPage,
  readRecordSummariesOnDate,
  RECORD_PAGE_SIZE,
} from '../../src/database/recordSummaries';
import type { RecordCursor, RecordFilter, RecordPage } from '../../src/types/record';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addPhoto, addRecord, buildZonedTime, changeRecord } from '../support/recordBuilders';

const NO_FILTER: RecordFilter = { bodySite: null, painLevel: null, searchText: '' };

const FILTER_CASES: { filter: Partial<RecordFilter>; indexName: string }[] = [
  { filter: {}, indexName: 'records_by_date' },
  { filter: { painLevel: 2 }, indexName: 'records_by_pain' },
  { filter: { bodySite: 'left_hand' }, indexName: 'record_sites_by_date' },
  { filter: { bodySite: 'left_hand', painLevel: 2 }, indexName: 'record_sites_by_pain' },
];

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

function readPage(
  filter: Partial<RecordFilter>,
  cursor: RecordCursor | null = null,
): Promise<RecordPage> {
  return dependencies.database.read((sql) =>
    readRecordPage(sql, { ...NO_FILTER, ...filter }, cursor),
  );
}

async function listIds(filter: Partial<RecordFilter>): Promise<number[]> {
  const ids: number[] = [];
  let cursor: RecordCursor | null = null;
  do {
    const page: RecordPage = await readPage(filter, cursor);
    ids.push(...page.records.map((record) => record.id));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return ids;
}

async function addSimultaneousRecords(recordCount: number): Promise<number[]> {
  const ids: number[] = [];
  while (ids.length < recordCount) ids.push(await addRecord(dependencies));
  return ids;
}

describe('paging', () => {
  it.each(FILTER_CASES)(
    'returns each of many simultaneous records once, with filter $filter',
    async ({ filter }) => {
      const ids = await addSimultaneousRecords(RECORD_PAGE_SIZE * 2 + 1);

      expect(await listIds(filter)).toEqual(ids.reverse());
    },
  );

  it.each(FILTER_CASES)('seeks in $indexName without sorting', async ({ filter, indexName }) => {
    const getAll = await dependencies.database.read(async (sql) => jest.spyOn(sql, 'getAll'));
    await readPage(filter, { localDate: '2027-01-10', epochMs: 0, id: 1 });
    const [query, parameters] = getAll.mock.lastCall ?? [];

    const plan = await dependencies.database.read((sql) =>
      sql.getAll<{ parent: number; detail: string }>(`EXPLAIN QUERY PLAN ${query}`, parameters),
    );

    const outerSteps = plan.filter((step) => step.parent === 0).map((step) => step.detail);
    expect(outerSteps[0]).toMatch(new RegExp(`^SEARCH .* ${indexName} .*<`));
    expect(outerSteps).not.toContain('USE TEMP B-TREE FOR ORDER BY');
  });

  it('has no next page when the last page is exactly full', async () => {
    await addSimultaneousRecords(RECORD_PAGE_SIZE);

    expect((await readPage({})).nextCursor).toBeNull();
  });

  it('sorts by local date before instant, so that a day is contiguous after a time zone change', async () => {
    dependencies.clock.setTime('2027-03-10T08:00:00+09:00');
    const tokyoId = await addRecord(dependencies);
    dependencies.clock.setTimeZone('Pacific/Honolulu');
    dependencies.clock.setTime('2027-03-09T22:00:00-10:00');
    const honoluluId = await addRecord(dependencies);

    expect(await listIds({})).toEqual([tokyoId, honoluluId]);
  });
});

describe('filters', () => {
  it('matches a site among several', async () => {
    await addRecord(dependencies, { bodySites: ['back'] });
    const id = await addRecord(dependencies, { bodySites: ['back', 'left_knee'] });

    expect(await listIds({ bodySite: 'left_knee' })).toEqual([id]);
  });

  it('treats pain 0 as a filter', async () => {
    await addRecord(dependencies, { painLevel: 1 });
    const id = await addRecord(dependencies, { painLevel: 0 });

    expect(await listIds({ painLevel: 0 })).toEqual([id]);
  });

  it('requires site, pain and text together', async () => {
    await addRecord(dependencies, { bodySites: ['head'], painLevel: 3, note: '水疱' });
    await addRecord(dependencies, { bodySites: ['back'], painLevel: 4, note: '水疱' });
    await addRecord(dependencies, { bodySites: ['back'], painLevel: 3, note: '' });
    const id = await addRecord(dependencies, { bodySites: ['back'], painLevel: 3, note: '水疱' });

    expect(await listIds({ bodySite: 'back', painLevel: 3, searchText: '水疱' })).toEqual([id]);
  });

  it('follows an edit of site, pain and note', async () => {
    const id = await addRecord(dependencies, { bodySites: ['head'], painLevel: 1, note: '赤み' });

    await changeRecord(dependencies, id, { bodySites: ['back'], painLevel: 3, note: '水疱' });

    expect(await listIds({ bodySite: 'back', painLevel: 3, searchText: '水疱' })).toEqual([id]);
    expect(await listIds({ bodySite: 'head' })).toEqual([]);
  });
});

describe('thumbnail', () => {
  it('is the first photo that is not sensitive', async () => {
    const sensitivePhoto = await addPhoto(dependencies, { isSensitive: true });
    const photo = await addPhoto(dependencies);
    await addRecord(dependencies, {
      photos: [sensitivePhoto, photo, await addPhoto(dependencies)],
    });

    const { records } = await readPage({});

    expect(records[0]?.thumbnail).toEqual({ fileName: photo.fileName, isSensitive: false });
  });

  it('is marked sensitive when every photo is', async () => {
    await addRecord(dependencies, {
      photos: [await addPhoto(dependencies, { isSensitive: true })],
    });

    const { records } = await readPage({});

    expect(records[0]?.thumbnail?.isSensitive).toBe(true);
  });

  it('belongs to the filtered site', async () => {
    const backPhoto = await addPhoto(dependencies, { bodySite: 'back' });
    const kneePhoto = await addPhoto(dependencies, { bodySite: 'left_knee' });
    await addRecord(dependencies, {
      bodySites: ['back', 'left_knee'],
      photos: [backPhoto, kneePhoto],
    });

    const { records } = await readPage({ bodySite: 'left_knee' });

    expect(records[0]?.thumbnail?.fileName).toBe(kneePhoto.fileName);
  });

  it('is null when the filtered site has no photo', async () => {
    const backPhoto = await addPhoto(dependencies, { bodySite: 'back' });
    await addRecord(dependencies, { bodySites: ['back', 'left_knee'], photos: [backPhoto] });

    const { records } = await readPage({ bodySite: 'left_knee' });

    expect(records).toMatchObject([{ thumbnail: null }]);
  });
});

it('readRecordSummariesOnDate returns one local day, newest first', async () => {
  const addRecordAt = (localDate: string, time: string) =>
    addRecord(dependencies, { recordedAt: buildZonedTime(dependencies, localDate, time) });
  const eveningId = await addRecordAt('2027-01-09', '23:59');
  const midnightId = await addRecordAt('2027-01-09', '00:10');
  await addRecordAt('2027-01-10', '00:00');

  const records = await dependencies.database.read((sql) =>
    readRecordSummariesOnDate(sql, '2027-01-09'),
  );

  expect(records).toMatchObject([{ id: eveningId }, { id: midnightId }]);
});
