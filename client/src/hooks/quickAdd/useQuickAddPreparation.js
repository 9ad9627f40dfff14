import { findItemsByName, parseQuickAdd } from '@tallybag/common';
import { useEffect } from 'react';
import { useLocale } from '../common/useLocale.js';

// After the list has slid in, and before a user can have opened the keyboard and typed.
const PREPARATION_DELAY_MS = 500;
// A whole catalog name would skip the patterns for amounts and prices.
const SAMPLE_TEXT = 'app';

/** Compiles the parser's patterns and indexes `items`, which would delay the first keystroke. */
export function useQuickAddPreparation({ currency, type: listType }, items) {
  const locale = useLocale();
  useEffect(() => {
    const timer = setTimeout(() => {
      parseQuickAdd(SAMPLE_TEXT, { currency, locale, listType });
      findItemsByName(items, SAMPLE_TEXT);
    }, PREPARATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [currency, items, listType, locale]);
}
