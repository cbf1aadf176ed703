import { BODY_SITES } from '../../constants/bodySites';
import { SKIN_CONDITIONS } from '../../constants/symptoms';
import type { SqlExecutor, SqlValue } from '../../device/sqlite';
import { InvalidBackupError } from '../../domain/backupErrors';
import { runMigrations } from '../migrations';
import { runTransaction } from '../transaction';
import { replaceRows } from './copyRows';
import { MAX_EPOCH_MS } from './validateFile';

/** A rule that the schema cannot express. `query` returns the rows that break it. */
interface RowRule {
  violation: string;
  query: string;
  parameters?: SqlValue[];
}

/** A value outside the range makes date formatting throw. */
function createRangeRule(table: string, column: string, limit: number): RowRule {
  return {
    violation: `${table}.${column} is out of range`,
    query: `SELECT 1 FROM ${table} WHERE ${column} NOT BETWEEN -?1 AND ?1`,
    parameters: [limit],
  };
}

const MAX_UTC_OFFSET_MINUTES = 24 * 60;

const EXPECTED_PHOTO_SITES = `SELECT photos.id, record_sites.body_site, photos.taken_at
  FROM photos JOIN record_sites USING (record_id)
  WHERE photos.body_site IS NULL OR photos.body_site = record_sites.body_site`;
const STORED_PHOTO_SITES = 'SELECT photo_id, body_site, taken_at FROM photo_sites';

const ROW_RULES: readonly RowRule[] = [
  {
    violation: 'settings has no row',
    query: 'SELECT 1 WHERE NOT EXISTS (SELECT 1 FROM settings)',
  },
  {
    violation: 'A record has no body site',
    query: 'SELECT 1 FROM records WHERE id NOT IN (SELECT record_id FROM record_sites)',
  },
  {
    violation: 'record_sites.body_site is unknown',
    query: 'SELECT 1 FROM record_sites WHERE body_site NOT IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(BODY_SITES)],
  },
  {
    // SQLite also accepts JSON5, which JSON.parse rejects.
    violation: 'records.skin_conditions is not standard JSON',
    query: 'SELECT 1 FROM records WHERE NOT json_valid(skin_conditions)',
  },
  {
    violation: 'records.skin_conditions has an unknown element',
    query: `SELECT 1 FROM records, json_each(skin_conditions) AS element
      WHERE element.value IS NULL OR element.value NOT IN (SELECT value FROM json_each(?))`,
    parameters: [JSON.stringify(SKIN_CONDITIONS)],
  },
  {
    violation: 'record_sites differs from records',
    query: `SELECT 1 FROM record_sites AS sites JOIN records ON records.id = sites.record_id
      WHERE (sites.local_date, sites.recorded_at, sites.pain_level)
        <> (records.local_date, records.recorded_at, records.pain_level)`,
  },
  {
    violation: 'dressing_uses.local_date differs from records.local_date',
    query: `SELECT 1 FROM dressing_uses AS uses JOIN records ON records.id = uses.record_id
      WHERE uses.local_date <> records.local_date`,
  },
  {
    violation: 'photo_sites lacks a row',
    query: `${EXPECTED_PHOTO_SITES} EXCEPT ${STORED_PHOTO_SITES}`,
  },
  {
    violation: 'photo_sites has an extra row',
    query: `${STORED_PHOTO_SITES} EXCEPT ${EXPECTED_PHOTO_SITES}`,
  },
  createRangeRule('records', 'recorded_at', MAX_EPOCH_MS),
  createRangeRule('records', 'created_at', MAX_EPOCH_MS),
  createRangeRule('records', 'updated_at', MAX_EPOCH_MS),
  createRangeRule('records', 'utc_offset_minutes', MAX_UTC_OFFSET_MINUTES),
  createRangeRule('photos', 'taken_at', MAX_EPOCH_MS),
  createRangeRule('photos', 'taken_utc_offset_minutes', MAX_UTC_OFFSET_MINUTES),
  createRangeRule('dose_logs', 'given_at', MAX_EPOCH_MS),
  createRangeRule('dose_logs', 'utc_offset_minutes', MAX_UTC_OFFSET_MINUTES),
  createRangeRule('settings', 'last_backup_at', MAX_EPOCH_MS),
  // A new record's draft has the id 0, and a larger id than this loses precision in JavaScript.
  {
    violation: 'records.id is out of range',
    query: 'SELECT 1 FROM records WHERE id NOT BETWEEN 1 AND ?',
    parameters: [Number.MAX_SAFE_INTEGER],
  },
];

/**
 * Creates the app's schema in the empty database `staging` and copies the rows of `backup` into
 * it, so that our types, constraints and foreign keys apply whatever the backup declares.
 */
export async function stageRows(staging: SqlExecutor, backup: SqlExecutor): Promise<void> {
  await staging.execute('PRAGMA journal_mode = MEMORY; PRAGMA foreign_keys = ON');
  await runMigrations(staging, 0);
  await runTransaction(staging, () => replaceRows(staging, backup));
  for (const { violation, query, parameters } of ROW_RULES) {
    if (await staging.getFirst(`${query} LIMIT 1`, parameters)) {
      throw new InvalidBackupError('invalidRows', violation);
    }
  }
}
