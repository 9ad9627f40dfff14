import { getNumberLocale } from '@tallybag/common/core';
import { useMemo } from 'react';
import { useServices } from './useServices.js';

/** Returns the language tag with which numbers and money are parsed and formatted. */
export function useLocale() {
  const { deviceLocale } = useServices();
  return useMemo(() => getNumberLocale(deviceLocale), [deviceLocale]);
}
