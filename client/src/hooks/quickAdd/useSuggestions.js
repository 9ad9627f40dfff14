import { suggestCorrections, suggestItems } from '@tallybag/common';
import { useEffect, useMemo, useState } from 'react';
import { useOwnItems } from './useOwnItems.js';

const SUGGESTION_LIMIT = 6;
const CORRECTION_DELAY_MS = 250;
const NO_ITEMS = [];

/** Returns prefix matches for `query` at once, and typo corrections after a pause in typing. */
export function useSuggestions(list, query) {
  const ownItems = useOwnItems(list);
  const options = useMemo(
    () => ({ listType: list.type, ownItems, limit: SUGGESTION_LIMIT }),
    [list.type, ownItems],
  );
  const prefixMatches = useMemo(() => suggestItems(query, options), [options, query]);
  const hasPrefixMatches = prefixMatches.length > 0;
  const [corrections, setCorrections] = useState({ query: null, suggestions: NO_ITEMS });

  useEffect(() => {
    if (hasPrefixMatches) {
      return undefined;
    }
    const timer = setTimeout(
      () => setCorrections({ query, suggestions: suggestCorrections(query, options) }),
      CORRECTION_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [hasPrefixMatches, options, query]);

  return !hasPrefixMatches && corrections.query === query ? corrections.suggestions : prefixMatches;
}
