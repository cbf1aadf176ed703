import { summarizeReport } from '../../src/domain/reportSummary';
import type { BodySite } from '../../src/types/bodySite';
import type { SymptomLevel } from '../../src/types/record';
import type { ReportSummary } from '../../src/types/report';
import type { ShareOptions } from '../../src/types/share';
import { createFakeDependencies } from '../fakes';
import { addDose } from '../support/doseBuilders';
import { addDressingType, addRecord, buildZonedTime } from '../support/recordBuilders';
import { loadNonEmptyReport } from '../support/shareBuilders';

// The first record and the first dose are before the period, which is January 1 to 10.
const RECORDS: [
  date: string,
  sites: BodySite[],
  pain: SymptomLevel,
  gauze: number,
  foam: number,
][] = [
  ['2026-12-31', ['left_knee'], 5, 9, 9],
  ['2027-01-01', ['left_knee'], 4, 3, 2],
  ['2027-01-01', ['back'], 1, 4, 0],
  ['2027-01-05', ['left_knee', 'right_elbow'], 3, 2, 1],
  ['2027-01-08', ['back'], 5, 6, 0],
  ['2027-01-10', ['left_knee'], 0, 0, 0],
];
const DOSE_DATES = ['2026-12-31', '2027-01-01', '2027-01-08'];

async function summarizeFixture(options: Partial<ShareOptions> = {}): Promise<ReportSummary> {
  const dependencies = await createFakeDependencies();
  const foamId = await addDressingType(dependencies, { name: 'フォーム材', isArchived: true });
  const gauzeId = await addDressingType(dependencies, { name: 'ガーゼ' });
  await addDressingType(dependencies, { name: '未使用の包帯' });
  for (const [date, bodySites, painLevel, gauzeCount, foamCount] of RECORDS) {
    const dressingUses = [
      { dressingTypeId: gauzeId, count: gauzeCount },
      { dressingTypeId: foamId, count: foamCount },
    ].filter((use) => use.count > 0);
    const recordedAt = buildZonedTime(dependencies, date);
    await addRecord(dependencies, { recordedAt, bodySites, painLevel, dressingUses });
  }
  for (const date of DOSE_DATES) await addDose(dependencies, date);
  return summarizeReport(await loadNonEmptyReport(dependencies, options));
}

function listDressingRows({ dressings }: ReportSummary): [string, number, number][] {
  return dressings.map(({ type, usedCount, dailyAverage }) => [type.name, usedCount, dailyAverage]);
}

describe('summarizeReport', () => {
  test('gives the counts and the average and highest pain per record', async () => {
    const summary = await summarizeFixture();

    expect(summary).toMatchObject({
      recordCount: 5,
      averagePain: 2.6,
      highestPain: 5,
      doseCount: 2,
    });
  });

  test('gives the highest pain of each day that has a record', async () => {
    const { dailyPain } = await summarizeFixture();

    expect(dailyPain).toEqual([
      { localDate: '2027-01-01', level: 4 },
      { localDate: '2027-01-05', level: 3 },
      { localDate: '2027-01-08', level: 5 },
      { localDate: '2027-01-10', level: 0 },
    ]);
  });

  test('counts a record for each of its sites', async () => {
    const { sites } = await summarizeFixture();

    expect(sites).toEqual([
      {
        bodySite: 'left_knee',
        recordCount: 3,
        highestPain: 4,
        latestPain: 0,
        latestDate: '2027-01-10',
      },
      { bodySite: 'back', recordCount: 2, highestPain: 5, latestPain: 5, latestDate: '2027-01-08' },
      {
        bodySite: 'right_elbow',
        recordCount: 1,
        highestPain: 3,
        latestPain: 3,
        latestDate: '2027-01-05',
      },
    ]);
  });

  test('totals the dressings that were used, an archived type included', async () => {
    const summary = await summarizeFixture();

    expect(listDressingRows(summary)).toEqual([
      ['ガーゼ', 15, 1.5],
      ['フォーム材', 3, 0.3],
    ]);
  });

  test('leaves future days out of the daily average', async () => {
    const summary = await summarizeFixture({
      period: { startDate: '2027-01-01', endDate: '2027-01-31' },
    });

    expect(listDressingRows(summary)[0]).toEqual(['ガーゼ', 15, 1.5]);
  });
});

describe('summarizeReport with a site filter', () => {
  test('counts only the records of the site, and every dose', async () => {
    const summary = await summarizeFixture({ bodySite: 'left_knee' });

    expect(summary).toMatchObject({
      recordCount: 3,
      averagePain: 2.3,
      highestPain: 4,
      doseCount: 2,
    });
  });

  test('totals the dressings of those records', async () => {
    const summary = await summarizeFixture({ bodySite: 'left_knee' });

    expect(listDressingRows(summary)).toEqual([
      ['ガーゼ', 5, 0.5],
      ['フォーム材', 3, 0.3],
    ]);
  });

  test('lists no other site', async () => {
    const { sites } = await summarizeFixture({ bodySite: 'left_knee' });

    expect(sites.map((site) => site.bodySite)).toEqual(['left_knee']);
  });
});
