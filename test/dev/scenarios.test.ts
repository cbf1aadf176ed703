import { createFakeImage } from '../../dev/scenarios/fakeImage';
import { insertHistory } from '../../dev/scenarios/insertHistory';
import { listSampleRecords } from '../../dev/scenarios/sampleRecords';
import { listUniformRecords } from '../../dev/scenarios/uniformRecords';
import { createFakeDependencies } from '../fakes';

describe('insertHistory', () => {
  it('stores each record with its photos and their files', async () => {
    const dependencies = await createFakeDependencies();

    await insertHistory(dependencies, listUniformRecords(200), createFakeImage);

    const counts = await dependencies.database.read((sql) =>
      sql.getFirst('SELECT count(DISTINCT record_id) AS records, count(*) AS photos FROM photos'),
    );
    expect(counts).toEqual({ records: 200, photos: 600 });
    expect(await dependencies.fileStore.listFileNames('photos')).toHaveLength(1800);
  });

  it('leaves out the records that would be in the future', async () => {
    const dependencies = await createFakeDependencies();
    dependencies.clock.setTime('2027-01-10T09:00:00+09:00');

    await insertHistory(dependencies, listSampleRecords(), createFakeImage);

    const latest = await dependencies.database.read((sql) =>
      sql.getFirst('SELECT max(recorded_at) AS recordedAt FROM records'),
    );
    expect(latest).toEqual({ recordedAt: Date.parse('2027-01-10T08:05:00+09:00') });
  });
});

describe('listUniformRecords', () => {
  it('gives the same newest records for any count', () => {
    expect(listUniformRecords(20_000).slice(0, 200)).toEqual(listUniformRecords(200));
  });

  it('spreads 20,000 records over ten years', () => {
    const oldestRecord = listUniformRecords(20_000).at(-1);

    expect(Number(oldestRecord?.daysAgo) / 365).toBeCloseTo(10, 1);
  });

  it('puts over 3,000 of their photos on one site', () => {
    const photos = listUniformRecords(20_000)
      .filter(({ bodySites }) => bodySites.includes('left_knee'))
      .flatMap((record) => record.photos);

    expect(photos.length).toBeGreaterThan(3000);
  });
});
