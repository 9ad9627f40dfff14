import { LIMITS, parseQuickAdd } from '@tallybag/common';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { absorbSecondTap } from '../../store/useDoubleTapStore.js';
import { describeWriteError } from '../common/useDatabaseMutation.js';
import { useLocale } from '../common/useLocale.js';
import { useStableCallback } from '../common/useStableCallback.js';
import { createEntrySchema } from '../items/itemSchemas.js';
import { useAddEntries } from './useAddEntries.js';

const OTHER_BASIS = { unit: 'total', total: 'unit' };

/**
 * The state of the quick-add field. `entries` are the items that its text describes.
 * `section` and `assigneeId` are for an entry that names none. The callbacks are as in `useAddEntries`.
 */
export function useQuickAdd(list, { section, assigneeId, onAdded, onPriceNeeded }) {
  const { t } = useTranslation('items');
  const locale = useLocale();
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const [error, setError] = useState(null);
  const [basisByIndex, setBasisByIndex] = useState({});
  const [keepsDateText, setKeepsDateText] = useState(false);
  const isTooLong = text.length > LIMITS.importTextLength;

  const entries = useMemo(() => {
    if (text === '' || isTooLong) {
      return [];
    }
    const options = { currency: list.currency, locale, listType: list.type, keepsDateText };
    return parseQuickAdd(text, options).map((entry, index) => ({
      section,
      ...entry,
      priceBasis: basisByIndex[index] ?? entry.priceBasis,
      source: 'manual',
    }));
  }, [basisByIndex, isTooLong, keepsDateText, list.currency, list.type, locale, section, text]);

  const { addEntries, addedItemId } = useAddEntries(list, {
    onAdded,
    onPriceNeeded,
    onError(writeError, { typedText }) {
      setText((currentText) => currentText || typedText);
      setError(describeWriteError(writeError, t));
    },
  });

  function findError(newEntries) {
    const schema = createEntrySchema({ t, locale, currency: list.currency });
    for (const [index, entry] of newEntries.entries()) {
      const message = schema.safeParse(entry).error?.issues[0].message;
      if (message) {
        return newEntries.length > 1
          ? t('quickAdd.entryError', { number: index + 1, message })
          : message;
      }
    }
    return null;
  }

  function changeText(newText) {
    setText(newText);
    setError(null);
    setBasisByIndex({});
    setKeepsDateText(keepsDateText && newText !== '');
  }

  /** Clears the field after a choice, and keeps the keyboard open for the next item. */
  function finishTyping() {
    absorbSecondTap();
    changeText('');
    if (text) {
      inputRef.current.focus();
    }
  }

  const submitEntries = useStableCallback(
    (newEntries, { isInCart = false, skippedNames = [] } = {}) => {
      const message = findError(newEntries);
      if (message) {
        setError(message);
      } else if (newEntries.length > 0) {
        // The field clears before the write finishes, so that the next item can be typed at once.
        finishTyping();
        addEntries({
          entries: newEntries.map((entry) => ({
            section,
            store: list.selectedStore,
            assigneeId,
            ...entry,
          })),
          isInCart,
          skippedNames,
          typedText: text,
        });
      }
    },
  );

  /** Submits the typed entries, except those that are ticked in the text and not `chosenEntry`. */
  function submitText(chosenEntry) {
    const isAdded = (entry) => !entry.isSkipped || entry === chosenEntry;
    const skippedNames = entries.filter((entry) => !isAdded(entry)).map(({ name }) => name);
    submitEntries(entries.filter(isAdded), { skippedNames });
  }

  return {
    inputRef,
    text,
    entries,
    error: isTooLong ? t('quickAdd.tooLong', { limit: LIMITS.importTextLength }) : error,
    addedItemId,
    changeText,
    finishTyping,
    keepDateText: () => setKeepsDateText(true),
    submitEntries,
    submitText,
    switchBasis: (index) =>
      setBasisByIndex({ ...basisByIndex, [index]: OTHER_BASIS[entries[index].priceBasis] }),
  };
}
