import type { UseQueryResult } from '@tanstack/react-query';

import { readSettings, updateSettings } from '../database/settings';
import type { Settings } from '../types/settings';
import { useDatabaseQuery, useServiceMutation } from './queries';

export function useSettingsQuery(): UseQueryResult<Settings> {
  return useDatabaseQuery(['settings'], readSettings);
}

/** Returns the settings, which `AppProviders` loads before any screen renders. */
export function useSettings(): Settings {
  const { data } = useSettingsQuery();
  if (!data) throw new Error('useSettings was called before the settings query had data');
  return data;
}

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  return useServiceMutation(({ database }, changes: Partial<Settings>) =>
    database.write((sql) => updateSettings(sql, changes)),
  );
}
