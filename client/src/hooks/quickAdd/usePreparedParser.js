import { parseQuickAdd } from '@tallybag/common';
import { useEffect } from 'react';

// After the list has slid in, and before a user can have opened the keyboard and typed.
const PREPARATION_DELAY_MS = 500;
const SAMPLE_TEXT = 'apples';

/** The first parse loads modules and compiles patterns, which would delay the first keystroke. */
export function usePreparedParser({ currency, locale, listType }) {
  useEffect(() => {
    const parseSample = () => parseQuickAdd(SAMPLE_TEXT, { currency, locale, listType });
    const timer = setTimeout(parseSample, PREPARATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [currency, listType, locale]);
}
