import { isDeepStrictEqual } from 'node:util';

import { readPhotoNames } from '../../src/database/backup/photoNames';
import { readDrafts } from '../../src/database/drafts';
import { readSettings } from '../../src/database/settings';
import { listPhotoFiles } from '../../src/domain/photoFiles';
import { deleteResidualData } from '../../src/services/deleteAllData';
import { deleteUnreferencedPhotos } from '../../src/services/deleteUnreferencedPhotos';
import { deleteStaleTemporaryFiles } from '../../src/services/exportCleanup';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { getFileKey } from '../fakes/fileStore';
import { readUserData } from '../support/backups';
import { launchWithFault, type Fault, type FaultMode } from './faultInjector';
import { FAULT_SCENARIOS, type FaultScenario } from './scenarios';

/** Restarts the app, runs its launch cleanups and returns everything that it then stores. */
async function readStateAfterRestart(device: FakeDependencies) {
  device.clock.advanceTime(1000);
  const dependencies = await createFakeDependencies(device);
  const { isOnboardingComplete } = await dependencies.database.read(readSettings);
  if (!isOnboardingComplete) await deleteResidualData(dependencies);
  await deleteStaleTemporaryFiles(dependencies);
  await deleteUnreferencedPhotos(dependencies, device.clock.getCurrentTime());

  const drafts = await dependencies.database.read(readDrafts);
  const photoNames = new Set([
    ...(await dependencies.database.read(readPhotoNames)),
    ...drafts.flatMap(({ draft }) => draft?.photos.map(({ fileName }) => fileName) ?? []),
  ]);
  const referencedFiles = [...photoNames].flatMap(listPhotoFiles).map(getFileKey).sort();
  const userData = await readUserData(dependencies);
  // sql.js has a limit on open databases.
  await (await device.sqliteDriver.openMainDatabase()).close();
  return { ...userData, drafts, referencedFiles };
}

async function runScenario(scenario: FaultScenario, fault: Fault | null) {
  const { device, runAction } = await scenario.arrange();
  const { dependencies, operations, endProcess } = await launchWithFault(device, fault);
  const [{ status }] = await Promise.allSettled([runAction(dependencies)]);
  await endProcess();
  return { status, operations, state: await readStateAfterRestart(device) };
}

describe.each(FAULT_SCENARIOS)('$name', (scenario) => {
  let stateBefore: Awaited<ReturnType<typeof readStateAfterRestart>>;
  let faultlessRun: Awaited<ReturnType<typeof runScenario>>;

  beforeAll(async () => {
    stateBefore = await readStateAfterRestart((await scenario.arrange()).device);
    faultlessRun = await runScenario(scenario, null);
  });

  it('changes the data when no fault is injected', () => {
    expect(faultlessRun.status).toBe('fulfilled');
    expect(faultlessRun.state.rows).not.toEqual(stateBefore.rows);
  });

  it('has exactly the referenced photos and no temporary file, both before and after', () => {
    for (const { files, referencedFiles } of [stateBefore, faultlessRun.state]) {
      const fileKeys = Object.keys(files).filter((key) => !key.startsWith('exports/'));
      expect(fileKeys.sort()).toEqual(referencedFiles);
    }
  });

  /** Injects the fault at each operation in turn, and names the state that a restart finds. */
  async function listOutcomes(mode: FaultMode) {
    const outcomes = [];
    for (const [operationIndex, operation] of faultlessRun.operations.entries()) {
      const { status, state } = await runScenario(scenario, { mode, operationIndex });
      const isBefore = isDeepStrictEqual(state, stateBefore);
      const isAfter = isDeepStrictEqual(state, faultlessRun.state);
      outcomes.push({ operation, status, isBefore, isAfter });
    }
    return outcomes;
  }

  it('ends in the state that it reports when any one operation rejects', async () => {
    const outcomes = await listOutcomes('reject');

    expect(
      outcomes.filter(
        ({ status, isBefore, isAfter }) => !(status === 'rejected' ? isBefore : isAfter),
      ),
    ).toEqual([]);
  });

  it.each<FaultMode>(['rejectAfterEffect', 'stopProcess'])(
    'ends in the state before or after with the fault %s at any operation',
    async (mode) => {
      const outcomes = await listOutcomes(mode);

      expect(outcomes.filter(({ isBefore, isAfter }) => !isBefore && !isAfter)).toEqual([]);
    },
  );
});
