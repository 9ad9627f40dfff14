import { SETTING_DEFAULTS } from '../constants/settings.js';
import { getSetting, setSetting } from '../database/core/settings.js';

export async function getIsSyncEnabled(database) {
  return (await getSetting(database, 'syncEnabled')) ?? SETTING_DEFAULTS.syncEnabled;
}

export function setIsSyncEnabled(database, isEnabled) {
  return setSetting(database, 'syncEnabled', isEnabled);
}
