import { openAppDatabase } from '../../src/database/database';
import type { AppDependencies } from '../../src/services/dependencies';
import { createFakeDevice, type FakeDevice } from './device';

/** `AppDependencies` whose members keep their fakes' controls. */
export type FakeDependencies = FakeDevice & Pick<AppDependencies, 'database' | 'DateTimePicker'>;

/** Launches on `device`. A second call with the same device, or with the result, is a restart. */
export async function createFakeDependencies(
  device: FakeDevice = createFakeDevice(),
): Promise<FakeDependencies> {
  return {
    ...device,
    database: await openAppDatabase(device.sqliteDriver),
    DateTimePicker: device.dateTimePicker.Component,
  };
}
