import { FREE_ENTITLEMENT } from '@tallybag/common';

/** The settings that screens read with `useSetting`. They are loaded before the first render. */
export const SETTING_DEFAULTS = {
  account: null,
  appearance: 'system',
  entitlement: FREE_ENTITLEMENT,
  isKeepAwakeEnabled: false,
  syncEnabled: true,
};
