import { openAppDatabase } from '../src/database/database';
import { readSettings } from '../src/database/settings';
import type { AppDependencies } from '../src/services/dependencies';
import type { PreviewControls, PreviewOptions } from './automation';
import { CONDITIONS } from './conditions';
import { createStateSaver, enableAutosave, restoreState } from './persistence';
import { SCENARIO_PARAMETER } from './scenarioParameter';
import { parseScenarioName, SCENARIOS } from './scenarios';
import { createBrowserDevice } from './standIns/browserDevice';

/** Starts from the scenario that the URL names, or else from the state that the browser stored. */
async function startPreview(options: PreviewOptions): Promise<PreviewControls> {
  const { fixedTime, sql = '', isAutosaveDisabled } = options;
  const scenarioName = parseScenarioName(SCENARIO_PARAMETER);
  const device = createBrowserDevice(fixedTime);
  if (!scenarioName) await restoreState(device);

  const dependencies = { ...device, database: await openAppDatabase(device.sqliteDriver) };
  const saveState = createStateSaver(dependencies);
  if (!isAutosaveDisabled) enableAutosave(dependencies.database, saveState);
  if (scenarioName) {
    await SCENARIOS[scenarioName](dependencies);
    await dependencies.database.write((executor) => executor.execute(sql));
  }

  const { isOnboardingComplete } = await dependencies.database.read(readSettings);
  device.reminderScheduler.permissionStatus = isOnboardingComplete ? 'granted' : 'undetermined';
  return {
    dependencies,
    applyCondition: (name) => CONDITIONS[name](dependencies),
    saveState,
    readyAt: performance.now(),
  };
}

export async function createPreviewDependencies(): Promise<AppDependencies> {
  const options = window.previewOptions ?? {};
  window.previewControls = await startPreview(options).catch((error: unknown) => {
    // The app's error screen does not show the cause.
    console.error('The preview failed to start. Open ?scenario=empty to reset it.', error);
    throw error;
  });
  options.conditions?.forEach(window.previewControls.applyCondition);
  return window.previewControls.dependencies;
}
