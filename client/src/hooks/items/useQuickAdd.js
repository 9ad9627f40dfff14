import { parseItemText } from '@tallybag/common';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { addItem } from '../../database/items/addItems.js';
import { absorbSecondTap } from '../../store/useDoubleTapStore.js';
import { createEntrySchema } from './itemSchemas.js';
import { useAiCategorization } from '../ai/useAiCategorization.js';
import { describeWriteError, useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useFormatters } from '../common/useFormatters.js';
import { useLocale } from '../common/useLocale.js';
import { useUndoToast } from '../common/useUndoToast.js';

/** The state of the quick-add field. `entry` is its parsed text, or null when that is blank. */
export function useQuickAdd(list) {
  const { t } = useTranslation('items');
  const locale = useLocale();
  const { formatAmount } = useFormatters(list.currency);
  const showUndoToast = useUndoToast();
  const categorizeItem = useAiCategorization(list);
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const [error, setError] = useState(null);
  const [addedItemId, setAddedItemId] = useState(null);
  const entry = useMemo(
    () =>
      text.trim()
        ? parseItemText(text, { currency: list.currency, locale, listType: list.type })
        : null,
    [list.currency, list.type, locale, text],
  );

  const { mutate } = useDatabaseMutation(
    (database, variables) => addItem(database, list.id, variables.entry),
    {
      onSuccess({ item, outcome, undoToken }) {
        setAddedItemId(item.id);
        if (outcome !== 'created') {
          showUndoToast(
            t(`quickAdd.${outcome}`, { name: item.name, amount: formatAmount(item) }),
            undoToken,
          );
          return;
        }
        AccessibilityInfo.announceForAccessibility(t('quickAdd.added', { name: item.name }));
        if (item.source === 'manual') {
          categorizeItem(item);
        }
      },
      onError(writeError, { typedText }) {
        setText((currentText) => currentText || typedText);
        setError(describeWriteError(writeError, t));
      },
    },
  );

  function submitEntry(newEntry) {
    const result = createEntrySchema({ t, locale, currency: list.currency }).safeParse(newEntry);
    if (!result.success) {
      setError(result.error.issues[0].message);
      return;
    }
    absorbSecondTap();
    // The field clears before the write finishes, so that the next item can be typed at once.
    changeText('');
    if (text) {
      inputRef.current.focus();
    }
    mutate({ entry: newEntry, typedText: text });
  }

  function changeText(newText) {
    setText(newText);
    setError(null);
  }

  return {
    inputRef,
    text,
    entry,
    error,
    addedItemId,
    changeText,
    addTypedItem: () => entry && submitEntry({ ...entry, source: 'manual' }),
    addSuggestion: ({ name, categoryId }) =>
      submitEntry({ ...entry, name, categoryId, source: 'suggestion' }),
  };
}
