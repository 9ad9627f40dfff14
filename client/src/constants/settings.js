import { FREE_ENTITLEMENT } from '@tallybag/common/core';

/** The settings that screens read with `useSetting`. They are loaded before the first render. */
export const SETTING_DEFAULTS = {
  account: null,
  appearance: 'system',
  deletedAccountEmail: null,
  dismissedLapseTime: null,
  displayName: null,
  downloadedListCount: null,
  entitlement: FREE_ENTITLEMENT,
  invitations: {},
  isKeepAwakeEnabled: false,
  isReminderNoticeDismissed: false,
  selectedStores: {},
  syncEnabled: true,
};
