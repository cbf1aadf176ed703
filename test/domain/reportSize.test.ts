import { readShareTotals } from '../../src/database/shareTotals';
import {
  estimateRecordsBytes,
  estimateShare,
  formatMegabytes,
  planParts,
} from '../../src/domain/reportSize';
import type { ShareEstimate, ShareOptions } from '../../src/types/share';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addPhoto, addRecord, buildZonedTime } from '../support/recordBuilders';
import { addLargeRecords, buildShareOptions, loadNonEmptyReport } from '../support/shareBuilders';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

async function readEstimate(overrides: Partial<ShareOptions>): Promise<ShareEstimate> {
  const options = buildShareOptions(overrides);
  const totals = await dependencies.database.read((sql) =>
    readShareTotals(sql, options.period, options.bodySite),
  );
  return estimateShare(totals, options);
}

describe('estimateShare', () => {
  // Each photo has 400 bytes with Off, 100 with Standard and 30 with Strong.
  beforeEach(async () => {
    await addRecord(dependencies, {
      bodySites: ['left_knee', 'buttocks'],
      photos: [
        await addPhoto(dependencies),
        await addPhoto(dependencies, { bodySite: 'left_knee' }),
        await addPhoto(dependencies, { bodySite: 'buttocks', isSensitive: true }),
      ],
    });
    await addRecord(dependencies, { bodySites: ['back'] });
    await addRecord(dependencies, {
      recordedAt: buildZonedTime(dependencies, '2026-12-31'),
      photos: [await addPhoto(dependencies)],
    });
  });

  test.each([
    ['off', 50_880],
    ['standard', 50_220],
    ['strong', 50_066],
  ] as const)('is 1.1 times the image bytes plus 50 KB with %s', async (compression, bytes) => {
    const estimate = await readEstimate({ compression });

    expect(estimate).toEqual({ recordCount: 2, photoCount: 2, sensitivePhotoCount: 1, bytes });
  });

  test('is 50 KB without photos', async () => {
    const estimate = await readEstimate({ includesPhotos: false, includesSensitivePhotos: true });

    expect(estimate).toMatchObject({ photoCount: 0, bytes: 50_000 });
  });

  test('counts no record in an empty period', async () => {
    const estimate = await readEstimate({
      period: { startDate: '2026-01-01', endDate: '2026-01-31' },
    });

    expect(estimate.recordCount).toBe(0);
  });

  test.each<Partial<ShareOptions>>([
    { includesSensitivePhotos: true },
    { bodySite: 'left_knee', includesSensitivePhotos: true },
    { bodySite: 'buttocks' },
    { bodySite: 'back' },
  ])('agrees with the content of the report for %j', async (options) => {
    const { records } = await loadNonEmptyReport(dependencies, options);

    expect(await readEstimate(options)).toMatchObject({
      recordCount: records.length,
      photoCount: records.flatMap((record) => record.photos).length,
      bytes: estimateRecordsBytes(records, 'standard'),
    });
  });
});

describe('planParts', () => {
  test('keeps every record once and in order', async () => {
    await addLargeRecords(dependencies, 7, 2_400_000);
    const report = await loadNonEmptyReport(dependencies);

    expect(planParts(report).flatMap((part) => part.records)).toEqual(report.records);
  });

  test('fills each part up to 10 MB', async () => {
    await addLargeRecords(dependencies, 7, 2_400_000);

    const parts = planParts(await loadNonEmptyReport(dependencies));

    expect(parts.map((part) => part.records.length)).toEqual([3, 3, 1]);
  });

  test('gives a record over 10 MB a part of its own', async () => {
    await addLargeRecords(dependencies, 2, 12_000_000);

    const parts = planParts(await loadNonEmptyReport(dependencies));

    expect(parts.map((part) => part.records.length)).toEqual([1, 1]);
  });
});

test('formatMegabytes shows a size just over the limit as more than the limit', () => {
  expect(formatMegabytes(10_000_001)).toBe('10.1');
});
