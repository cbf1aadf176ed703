import { openAppDatabase } from '../src/database/database';
import { readSettings } from '../src/database/settings';
import type { AppDependencies } from '../src/services/dependencies';
import type { PreviewOptions } from './automation';
import { CONDITIONS } from './conditions';
import { enableAutosave, restoreState } from './persistence';
import { SCENARIO_PARAMETER } from './scenarioParameter';
import { parseScenarioName, SCENARIOS } from './scenarios';
import { createBrowserDevice } from './standIns/browserDevice';

/** Starts from the scenario that the URL names, or else from the state that the browser stored. */
export async function createPreviewDependencies(): Promise<AppDependencies> {
  const { fixedTime, conditions = [], sql }: PreviewOptions = window.previewOptions ?? {};
  const scenarioName = parseScenarioName(SCENARIO_PARAMETER);
  const device = createBrowserDevice(fixedTime);
  if (!scenarioName) await restoreState(device);

  const dependencies = { ...device, database: await openAppDatabase(device.sqliteDriver) };
  const saveState = enableAutosave(dependencies);
  if (scenarioName) {
    await SCENARIOS[scenarioName](dependencies);
    await dependencies.database.write((executor) => executor.execute(sql ?? ''));
  }

  const { isOnboardingComplete } = await dependencies.database.read(readSettings);
  device.reminderScheduler.permissionStatus = isOnboardingComplete ? 'granted' : 'undetermined';
  window.previewControls = {
    dependencies,
    applyCondition: (name) => CONDITIONS[name](dependencies),
    saveState,
  };
  conditions.forEach(window.previewControls.applyCondition);
  return dependencies;
}
