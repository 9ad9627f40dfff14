import { useNavigation } from '@react-navigation/native';
import { isProAt } from '@tallybag/common';
import { useState } from 'react';
import { SETTING_DEFAULTS } from '../constants/settings.js';
import { getSetting } from '../database/settings.js';
import { useSetting } from './useSetting.js';

/** Reads the stored entitlement at the time of a write, where a rendered value may be stale. */
export async function readIsPro(database) {
  return isProAt(
    (await getSetting(database, 'entitlement')) ?? SETTING_DEFAULTS.entitlement,
    Date.now(),
  );
}

export function useProAccess() {
  const navigation = useNavigation();
  const [entitlement] = useSetting('entitlement');
  const [now] = useState(Date.now);
  const isPro = isProAt(entitlement, now);

  function requirePro(reason, action) {
    if (isPro) {
      action();
    } else {
      navigation.navigate('Paywall', { reason });
    }
  }

  return { isPro, requirePro };
}
