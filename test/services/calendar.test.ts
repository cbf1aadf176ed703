import { insertReminder } from '../../src/database/reminders';
import type { SqlExecutor, SqlValue } from '../../src/device/sqlite';
import { getMonthPeriod } from '../../src/domain/calendarGrid';
import { readDaySummaries } from '../../src/services/calendar';
import type { DaySummary } from '../../src/types/day';
import type { SymptomLevel } from '../../src/types/record';
import type { LocalDate } from '../../src/types/time';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addDose } from '../support/doseBuilders';
import { addRecord, buildZonedTime } from '../support/recordBuilders';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

function addPain(localDate: LocalDate, time: string, painLevel: SymptomLevel): Promise<number> {
  const recordedAt = buildZonedTime(dependencies, localDate, time);
  return addRecord(dependencies, { recordedAt, painLevel });
}

async function readSummary(localDate: LocalDate): Promise<DaySummary | undefined> {
  return (await readDaySummaries(dependencies, getMonthPeriod(localDate))).get(localDate);
}

/** Returns the plan of each query that reading one month runs. */
async function explainMonthQueries(): Promise<string[]> {
  const plans: string[] = [];
  const createExplainingExecutor = (sql: SqlExecutor): SqlExecutor => ({
    ...sql,
    getAll: async <Row>(query: string, parameters?: SqlValue[]) => {
      const steps = await sql.getAll<{ detail: string }>(`EXPLAIN QUERY PLAN ${query}`, parameters);
      plans.push(steps.map((step) => step.detail).join('\n'));
      return sql.getAll<Row>(query, parameters);
    },
  });
  const { read } = dependencies.database;
  dependencies.database.read = (task) => read((sql) => task(createExplainingExecutor(sql)));
  await readDaySummaries(dependencies, getMonthPeriod('2027-01-01'));
  return plans;
}

test('a day has its highest pain, not its latest', async () => {
  await addPain('2027-01-05', '08:00', 4);
  await addPain('2027-01-05', '20:00', 1);

  expect(await readSummary('2027-01-05')).toMatchObject({ highestPainLevel: 4 });
});

test('pain 0 differs from a day without a record', async () => {
  await addPain('2027-01-05', '08:00', 0);

  expect(await readSummary('2027-01-05')).toMatchObject({ highestPainLevel: 0 });
  expect(await readSummary('2027-01-06')).toMatchObject({ highestPainLevel: null });
});

test('a record at 00:10 on 1 April in Tokyo counts on 1 April, not on its UTC date', async () => {
  await addPain('2026-04-01', '00:10', 3);

  expect(await readSummary('2026-04-01')).toMatchObject({ highestPainLevel: 3 });
  expect(await readSummary('2026-03-31')).toMatchObject({ highestPainLevel: null });
});

test('a dose keeps its day after the time zone changes', async () => {
  await addDose(dependencies, '2027-01-01', '00:10');

  dependencies.clock.setTimeZone('Pacific/Honolulu');

  expect(await readSummary('2027-01-01')).toMatchObject({ doseCount: 1 });
});

test('doses on the last day of the month are counted', async () => {
  await addDose(dependencies, '2026-12-31', '08:00');
  await addDose(dependencies, '2026-12-31', '23:59');

  expect(await readSummary('2026-12-31')).toMatchObject({ doseCount: 2 });
});

test('a weekly reminder is on each of its days', async () => {
  await dependencies.database.write((sql) =>
    insertReminder(sql, {
      title: '交換',
      kind: 'dressing',
      dueAt: { localDate: '2027-01-14', minuteOfDay: 1200 },
      leadMinutes: 0,
      repeatInterval: 'weekly',
    }),
  );

  const summaries = await readDaySummaries(dependencies, getMonthPeriod('2027-01-01'));

  const dates = [...summaries]
    .filter(([, day]) => day.occurrences.length > 0)
    .map(([date]) => date);
  expect(dates).toEqual(['2027-01-14', '2027-01-21', '2027-01-28']);
});

test('a month takes three queries', async () => {
  await addPain('2027-01-05', '08:00', 4);
  await addPain('2027-01-06', '08:00', 2);

  expect(await explainMonthQueries()).toHaveLength(3);
});

test('no query of a month scans a table', async () => {
  const plans = (await explainMonthQueries()).join('\n');

  expect(plans).toContain('SEARCH records USING INDEX records_by_date');
  expect(plans).not.toContain('SCAN');
});
