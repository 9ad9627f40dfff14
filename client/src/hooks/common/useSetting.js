import { SETTING_DEFAULTS } from '../../constants/settings.js';
import { getSetting, getSettings, setSetting } from '../../database/core/settings.js';
import { useDatabaseAction } from './useDatabaseMutation.js';
import { createDatabaseQueryOptions, useDatabaseQuery } from './useDatabaseQuery.js';

function createSettingQuery(key) {
  return {
    queryKey: ['setting', key],
    tables: ['settings'],
    read: (database) => getSetting(database, key),
    gcTime: Infinity,
  };
}

/** Fills the query of each setting from one read. */
export async function preloadSettings(queryClient, database) {
  const values = await getSettings(database);
  for (const key of Object.keys(SETTING_DEFAULTS)) {
    const options = createDatabaseQueryOptions(database, createSettingQuery(key));
    await queryClient.prefetchQuery({ ...options, initialData: values.get(key) ?? null });
  }
}

/** Returns `[value, setValue]` for a key of `SETTING_DEFAULTS`. */
export function useSetting(key) {
  const { data } = useDatabaseQuery(createSettingQuery(key));
  const setValue = useDatabaseAction((database, value) => setSetting(database, key, value));
  return [data ?? SETTING_DEFAULTS[key], setValue];
}
