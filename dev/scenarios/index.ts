import { updateSettings } from '../../src/database/settings';
import type { BrowserDependencies } from '../standIns/browserDevice';

/** Each scenario fills an empty database. */
export const SCENARIOS = {
  empty: () => Promise.resolve(),
  onboarded: ({ database }) =>
    database.write((sql) => updateSettings(sql, { isOnboardingComplete: true })),
  sample: ({ database }) =>
    database.write((sql) => updateSettings(sql, { isOnboardingComplete: true })),
} satisfies Record<string, (dependencies: BrowserDependencies) => Promise<void>>;

export type ScenarioName = keyof typeof SCENARIOS;

/** Returns null if there is no such scenario, so that a mistyped name leaves the data alone. */
export function parseScenarioName(name: string | null): ScenarioName | null {
  if (name === null) return null;
  if (Object.hasOwn(SCENARIOS, name)) return name as ScenarioName;
  console.error(`scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, got ${name}`);
  return null;
}
