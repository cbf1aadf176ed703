import { updateSettings } from '../../src/database/settings';
import type { BrowserDependencies } from '../standIns/browserDevice';
import { insertHistory } from './insertHistory';
import { listSampleRecords } from './sampleRecords';
import { createSkinImage } from './skinImage';
import { listUniformRecords } from './uniformRecords';

/** Each scenario fills an empty database. */
export const SCENARIOS = {
  empty: () => Promise.resolve(),
  onboarded: ({ database }) =>
    database.write((sql) => updateSettings(sql, { isOnboardingComplete: true })),
  sample: (dependencies) => insertHistory(dependencies, listSampleRecords(), createSkinImage),
  small: (dependencies) => insertHistory(dependencies, listUniformRecords(200), createSkinImage),
  large: (dependencies) => insertHistory(dependencies, listUniformRecords(20_000), createSkinImage),
} satisfies Record<string, (dependencies: BrowserDependencies) => Promise<void>>;

export type ScenarioName = keyof typeof SCENARIOS;

/** Returns null if there is no such scenario, so that a mistyped name leaves the data alone. */
export function parseScenarioName(name: string | null): ScenarioName | null {
  if (name === null) return null;
  if (Object.hasOwn(SCENARIOS, name)) return name as ScenarioName;
  console.error(`scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, got ${name}`);
  return null;
}
