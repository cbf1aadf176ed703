import {
  readLastClinicCandidates,
  readPastReminders,
  readRemindersForPeriod,
  readUpcomingReminders,
} from '../../src/database/reminders';
import type { SqlExecutor } from '../../src/device/sqlite';
import { createFakeDependencies } from '../fakes';

const NOW = { localDate: '2027-01-10', minuteOfDay: 600 };
const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

const QUERIES: Record<string, (sql: SqlExecutor) => Promise<unknown>> = {
  readUpcomingReminders: (sql) => readUpcomingReminders(sql, NOW),
  readPastReminders: (sql) => readPastReminders(sql, NOW, 20),
  readRemindersForPeriod: (sql) => readRemindersForPeriod(sql, JANUARY),
  readLastClinicCandidates: (sql) => readLastClinicCandidates(sql, NOW),
};

it.each(Object.entries(QUERIES))(
  '%s reads an index range and sorts nothing',
  async (_name, runQuery) => {
    const { database } = await createFakeDependencies();

    const plan = await database.read(async (sql) => {
      const getAll = jest.fn().mockResolvedValue([]);
      await runQuery({ ...sql, getAll });
      const [query, parameters] = getAll.mock.calls[0];
      const rows = await sql.getAll<{ detail: string }>(`EXPLAIN QUERY PLAN ${query}`, parameters);
      return rows.map(({ detail }) => detail).join('\n');
    });

    expect(plan).toMatch(/SEARCH reminders USING INDEX .*due_date/);
    expect(plan).not.toMatch(/SCAN reminders|TEMP B-TREE/);
  },
);
