import { SETTING_DEFAULTS } from '../../constants/settings.js';
import { getSetting, setSetting } from '../../database/core/settings.js';
import { useDatabaseAction } from './useDatabaseMutation.js';
import { useDatabaseQuery } from './useDatabaseQuery.js';

export function createSettingQuery(key) {
  return {
    queryKey: ['setting', key],
    tables: ['settings'],
    read: (database) => getSetting(database, key),
    gcTime: Infinity,
  };
}

/** Returns `[value, setValue]` for a key of `SETTING_DEFAULTS`. */
export function useSetting(key) {
  const { data } = useDatabaseQuery(createSettingQuery(key));
  const setValue = useDatabaseAction((database, value) => setSetting(database, key, value));
  return [data ?? SETTING_DEFAULTS[key], setValue];
}
