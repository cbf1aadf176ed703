import { loadReport } from '../../src/services/loadReport';
import type { ShareOptions } from '../../src/types/share';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addDose } from '../support/doseBuilders';
import { addPhoto, addRecord, buildZonedTime } from '../support/recordBuilders';
import { buildShareOptions, loadNonEmptyReport } from '../support/shareBuilders';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

describe('the period of loadReport', () => {
  test.each([
    ['2027-01-02', '23:59', false],
    ['2027-01-03', '00:00', true],
    ['2027-01-08', '23:59', true],
    ['2027-01-09', '00:10', false],
  ])('January 3 to 8 has a record at %s %s: %s', async (date, time, isIncluded) => {
    await addRecord(dependencies, { recordedAt: buildZonedTime(dependencies, date, time) });
    const period = { startDate: '2027-01-03', endDate: '2027-01-08' };

    const report = await loadReport(dependencies, buildShareOptions({ period }));

    expect(report !== null).toBe(isIncluded);
  });

  test('is empty if it has doses and no record', async () => {
    await addDose(dependencies, '2027-01-05');

    expect(await loadReport(dependencies, buildShareOptions())).toBeNull();
  });
});

describe('the photos of loadReport', () => {
  beforeEach(async () => {
    await addRecord(dependencies, {
      bodySites: ['left_knee', 'back', 'genital'],
      photos: [
        await addPhoto(dependencies, { fileName: 'unassigned' }),
        await addPhoto(dependencies, { fileName: 'knee', bodySite: 'left_knee' }),
        await addPhoto(dependencies, { fileName: 'back', bodySite: 'back' }),
        await addPhoto(dependencies, {
          fileName: 'genital',
          bodySite: 'genital',
          isSensitive: true,
        }),
      ],
    });
  });

  async function listFileNames(options: Partial<ShareOptions>): Promise<string[]> {
    const { records } = await loadNonEmptyReport(dependencies, options);
    return records.flatMap((record) => record.photos).map((photo) => photo.fileName);
  }

  test('exclude a sensitive one by default', async () => {
    expect(await listFileNames({})).toEqual(['unassigned', 'knee', 'back']);
  });

  test('exclude a sensitive one even when the filter names its site', async () => {
    expect(await listFileNames({ bodySite: 'genital' })).toEqual(['unassigned']);
  });

  test('include a sensitive one on request', async () => {
    expect(await listFileNames({ includesSensitivePhotos: true })).toContain('genital');
  });

  test('exclude those assigned to another site than the filter', async () => {
    expect(await listFileNames({ bodySite: 'left_knee' })).toEqual(['unassigned', 'knee']);
  });

  test('are none when photos are off, whatever the sensitive switch says', async () => {
    expect(await listFileNames({ includesPhotos: false, includesSensitivePhotos: true })).toEqual(
      [],
    );
  });
});
