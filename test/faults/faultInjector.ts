import type { SqliteConnection } from '../../src/device/sqlite';
import { createFakeDependencies, type FakeDependencies, type FakeDevice } from '../fakes';

/**
 * - `reject`: the operation has no effect and rejects.
 * - `rejectAfterEffect`: it takes effect and then rejects, as after an I/O error on a flush.
 * - `stopProcess`: neither it nor any later operation has an effect.
 */
export type FaultMode = 'reject' | 'rejectAfterEffect' | 'stopProcess';

export interface Fault {
  mode: FaultMode;
  operationIndex: number;
}

export interface InstrumentedLaunch {
  dependencies: FakeDependencies;
  /** Describes each database and file operation since the launch, in order. */
  operations: string[];
  /** Closes the connections that a fault left open, as the end of the process does. */
  endProcess: () => Promise<unknown>;
}

type AsyncMethod = (...methodArguments: unknown[]) => Promise<unknown>;

/** Launches the app on `device` with `fault` injected into one database or file operation. */
export async function launchWithFault(
  device: FakeDevice,
  fault: Fault | null,
): Promise<InstrumentedLaunch> {
  const operations: string[] = [];
  const connections: SqliteConnection[] = [];
  let hasLaunched = false;

  async function runOperation(name: string, run: () => Promise<unknown>): Promise<unknown> {
    if (!hasLaunched) return run();
    const index = operations.push(name) - 1;
    const isFaulty =
      fault?.mode === 'stopProcess'
        ? index >= fault.operationIndex
        : index === fault?.operationIndex;
    if (!isFaulty) return run();
    if (fault?.mode === 'rejectAfterEffect') await run();
    throw new Error(`Injected fault in ${name}`);
  }

  function instrument<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get: (_target, key) => {
        const method = Reflect.get(target, key);
        if (typeof method !== 'function' || key === 'resolveUri') return method;
        return (...methodArguments: unknown[]) =>
          runOperation(`${String(key)} ${JSON.stringify(methodArguments[0])?.slice(0, 80)}`, () =>
            (method as AsyncMethod)(...methodArguments),
          );
      },
    });
  }

  const { sqliteDriver, fileStore, filePicker } = device;
  const dependencies = await createFakeDependencies({
    ...device,
    fileStore: instrument(fileStore),
    filePicker: instrument(filePicker),
    sqliteDriver: {
      ...sqliteDriver,
      openMainDatabase: async () => instrument(await sqliteDriver.openMainDatabase()),
      openDatabase: async (file) => {
        const connection = await sqliteDriver.openDatabase(file);
        connections.push(connection);
        await runOperation(`openDatabase ${file.name}`, () => Promise.resolve());
        return instrument(connection);
      },
    },
  });
  hasLaunched = true;
  const endProcess = () => Promise.allSettled(connections.map(({ close }) => close()));
  return { dependencies, operations, endProcess };
}
