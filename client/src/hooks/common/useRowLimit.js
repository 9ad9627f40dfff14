import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIdleCallback } from './useIdleCallback.js';

const BATCH_ROW_COUNT = 4;
// A phone's screen holds no more.
const BATCHED_ROW_COUNT = 12;

/**
 * Returns how many rows to give a FlashList, which renders all visible rows in one task. On a
 * preloaded screen the limit rises in small batches, so that a tap on another screen does not wait.
 */
export function useRowLimit() {
  const navigation = useNavigation();
  const [rowLimit, setRowLimit] = useState(navigation.isFocused() ? Infinity : BATCH_ROW_COUNT);

  useEffect(() => navigation.addListener('focus', () => setRowLimit(Infinity)), [navigation]);
  useIdleCallback(
    () => setRowLimit(rowLimit < BATCHED_ROW_COUNT ? rowLimit + BATCH_ROW_COUNT : Infinity),
    { isEnabled: rowLimit < Infinity },
  );
  return rowLimit;
}
