import { readDrafts } from '../../src/database/drafts';
import { readRecordsInPeriod } from '../../src/database/records';
import type { CareRecord } from '../../src/types/record';
import type { DraftEntry } from '../../src/types/recordDraft';
import type { FakeDependencies } from '../fakes';
import { pressControl } from './controls';
import { renderApp } from './renderApp';

export async function openNewRecordForm(dependencies: FakeDependencies): Promise<void> {
  await renderApp({ dependencies });
  await pressControl('新しい記録');
}

export async function openEditRecordForm(
  dependencies: FakeDependencies,
  recordId: number,
): Promise<void> {
  await renderApp({ dependencies, initialUrl: `/record/${recordId}` });
  await pressControl('編集');
}

/** Oldest first. */
export function readAllRecords({ database }: FakeDependencies): Promise<CareRecord[]> {
  const period = { startDate: '2000-01-01', endDate: '2099-12-31' };
  return database.read((sql) => readRecordsInPeriod(sql, period, null));
}

export function readAllDrafts({ database }: FakeDependencies): Promise<DraftEntry[]> {
  return database.read(readDrafts);
}

export function insertUnparsableDraft({ database }: FakeDependencies): Promise<void> {
  return database.write((sql) => sql.execute(`INSERT INTO drafts VALUES (0, '{"note":', 0)`));
}
