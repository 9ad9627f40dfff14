import { findItemsByName, parseQuickAdd } from '@tallybag/common';
import { memo, useEffect } from 'react';
import { useLocale } from '../../hooks/common/useLocale.js';
import { Prerender } from '../common/Prerender.js';
import { SuggestionPanel } from './SuggestionPanel.js';
import { UsualItems } from './UsualItems.js';

// After the list has slid in, and before a user can have opened the keyboard and typed.
const PRELOAD_DELAY_MS = 500;
// A whole catalog name would skip the patterns for amounts and prices.
const SAMPLE_TEXT = 'app';

/** Shows nothing. It does the work that would delay the first keystroke in quick add. */
export const SuggestionPreloader = memo(function SuggestionPreloader({ list, items }) {
  // The index of the names is cached by the identity of `items`, so each change needs a new one.
  useEffect(() => {
    const timer = setTimeout(() => findItemsByName(items, SAMPLE_TEXT), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [items]);

  return (
    <Prerender delayMs={PRELOAD_DELAY_MS}>
      <UsualItems list={list} items={items} />
      <SamplePanel list={list} items={items} />
    </Prerender>
  );
});

function SamplePanel({ list, items }) {
  const locale = useLocale();
  const options = { currency: list.currency, locale, listType: list.type };
  const entries = parseQuickAdd(SAMPLE_TEXT, options);
  return <SuggestionPanel list={list} items={items} quickAdd={{ entries }} />;
}
