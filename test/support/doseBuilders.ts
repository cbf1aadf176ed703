import { insertDose, readDosesInPeriod } from '../../src/database/doses';
import { updateSettings } from '../../src/database/settings';
import type { AppDependencies } from '../../src/services/dependencies';
import type { DoseLog } from '../../src/types/dose';
import type { LocalDate } from '../../src/types/time';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { buildZonedTime } from './recordBuilders';

/** Launches on a new device with the partner switch on. */
export async function createPartnerDependencies(): Promise<FakeDependencies> {
  const dependencies = await createFakeDependencies();
  await dependencies.database.write((sql) => updateSettings(sql, { partnerProductUser: true }));
  return dependencies;
}

/** Stores a dose at `time` (`HH:mm`) on `localDate` and returns its id. */
export function addDose(
  dependencies: AppDependencies,
  localDate: LocalDate,
  time = '09:40',
): Promise<number> {
  const givenAt = buildZonedTime(dependencies, localDate, time);
  return dependencies.database.write((sql) => insertDose(sql, { givenAt, note: '' }));
}

export function readAllDoses({ database }: AppDependencies): Promise<DoseLog[]> {
  return database.read((sql) =>
    readDosesInPeriod(sql, { startDate: '0000-01-01', endDate: '9999-12-31' }),
  );
}
