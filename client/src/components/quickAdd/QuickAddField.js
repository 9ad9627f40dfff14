import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS, SIZES, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useStableCallback } from '../../hooks/common/useStableCallback.js';
import { useProAccess } from '../../hooks/account/useProAccess.js';
import { useFieldFocus } from '../../hooks/quickAdd/useFieldFocus.js';
import { useQuickAddPreparation } from '../../hooks/quickAdd/useQuickAddPreparation.js';
import { FieldError } from '../common/forms/FieldError.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Input } from '../common/forms/Input.js';
import { DueChip } from '../tasks/DueChip.js';
import { PhraseHighlight } from '../tasks/PhraseHighlight.js';
import { UsualItems } from './UsualItems.js';

// Four lines, or two at the largest text size.
const MAX_INPUT_HEIGHT = 112;

export function QuickAddField({ list, items, quickAdd }) {
  const { inputRef, text, entries, error, changeText, submitEntries } = quickAdd;
  const { t } = useTranslation('items');
  const colors = useColors();
  const navigation = useNavigation();
  const { requirePro } = useProAccess();
  const { isFocused, wasFocusedRecently, onFocus, onBlur } = useFieldFocus();
  useQuickAddPreparation(list, items);
  const validBorderColor = isFocused ? colors.primary : colors.cardBorder;
  const datedEntries = entries.filter((entry) => entry.dueDate);

  // With these, a keystroke does not render the buttons.
  const addTypedItems = useStableCallback(() => quickAdd.submitText());
  const clearText = useStableCallback(() => changeText(''));
  const openVoiceAdd = useStableCallback(() =>
    requirePro('ai', () => navigation.navigate('VoiceAdd', { listId: list.id })),
  );

  // In the browser, a multiline field that keeps its focus does not submit on Enter.
  function handleBrowserKey(event) {
    if (event.key === 'Enter' && !event.shiftKey && !event.nativeEvent.isComposing) {
      event.preventDefault();
      addTypedItems();
    }
  }

  return (
    <>
      {wasFocusedRecently && (
        <UsualItems list={list} items={items} isHidden={text !== ''} onAdd={submitEntries} />
      )}
      {datedEntries.length > 0 && (
        <DueChip datedEntries={datedEntries} onPress={quickAdd.keepDateText} />
      )}
      <FieldError message={error} />
      <View
        style={[
          styles.field,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : validBorderColor },
        ]}
      >
        {text ? (
          <IconButton
            icon="close"
            label={t('quickAdd.clear')}
            color="textSecondary"
            background={null}
            onPress={clearText}
          />
        ) : (
          <View style={styles.icon}>
            <Icon name="add" color="primary" />
          </View>
        )}
        <View style={styles.text}>
          {datedEntries.length === 1 && (
            <PhraseHighlight text={text} name={datedEntries[0].name} style={styles.input} />
          )}
          <Input
            ref={inputRef}
            aria-label={t('quickAdd.label')}
            placeholder={t('quickAdd.placeholder')}
            value={text}
            onChangeText={changeText}
            onSubmitEditing={addTypedItems}
            onFocus={onFocus}
            onBlur={onBlur}
            onKeyPress={Platform.OS === 'web' ? handleBrowserKey : undefined}
            // A single-line field would join pasted lines.
            multiline
            // A phone grows the field by itself, as does a browser with `field-sizing`.
            rows={Platform.OS === 'web' ? text.split('\n').length : undefined}
            // The keyboard stays open for the next item.
            submitBehavior="submit"
            returnKeyType="done"
            autoComplete="off"
            // On iOS a correction can arrive after `onSubmitEditing`.
            autoCorrect={false}
            style={[styles.input, styles.growingInput]}
          />
        </View>
        {entries.length > 0 ? (
          <IconButton
            icon="arrow-up"
            label={t('quickAdd.submit')}
            color="onPrimary"
            background="primary"
            onPress={addTypedItems}
          />
        ) : (
          <IconButton
            icon="mic"
            label={t('quickAdd.voice')}
            color="ai"
            background="aiContainer"
            onPress={openVoiceAdd}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    ...SHADOWS.floating,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.sheet,
  },
  // As wide as the clear button that replaces it, so that the text does not shift.
  icon: { width: 44, alignItems: 'center' },
  text: { flex: 1 },
  // A browser paints the highlight over an input that is not positioned.
  input: { position: 'relative', paddingTop: 14, paddingBottom: 14, textAlignVertical: 'center' },
  growingInput: {
    maxHeight: MAX_INPUT_HEIGHT,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
