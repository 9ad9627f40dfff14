import { SETTING_DEFAULTS } from '../../constants/settings.js';
import { getSetting, setSetting } from '../../database/core/settings.js';
import { useDatabaseMutation } from './useDatabaseMutation.js';
import { createDatabaseQueryOptions, useDatabaseQuery } from './useDatabaseQuery.js';

function createSettingQuery(key) {
  return {
    queryKey: ['setting', key],
    tables: ['settings'],
    read: (database) => getSetting(database, key),
    gcTime: Infinity,
  };
}

export function preloadSettings(queryClient, database) {
  return Promise.all(
    Object.keys(SETTING_DEFAULTS).map((key) =>
      queryClient.fetchQuery(createDatabaseQueryOptions(database, createSettingQuery(key))),
    ),
  );
}

/** Returns `[value, setValue]` for a key of `SETTING_DEFAULTS`. */
export function useSetting(key) {
  const { data } = useDatabaseQuery(createSettingQuery(key));
  const { mutate } = useDatabaseMutation((database, value) => setSetting(database, key, value));
  return [data ?? SETTING_DEFAULTS[key], mutate];
}
