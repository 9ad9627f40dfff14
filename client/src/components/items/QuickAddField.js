import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS, SIZES, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useProAccess } from '../../hooks/account/useProAccess.js';
import { FieldError } from '../common/forms/FieldError.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Input } from '../common/forms/Input.js';

export function QuickAddField({ list, quickAdd }) {
  const { inputRef, text, entry, error, changeText, addTypedItem } = quickAdd;
  const { t } = useTranslation('items');
  const colors = useColors();
  const navigation = useNavigation();
  const { requirePro } = useProAccess();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.cardBorder;
  const openVoiceAdd = () =>
    requirePro('ai', () => navigation.navigate('VoiceAdd', { listId: list.id }));

  return (
    <>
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
            onPress={() => changeText('')}
          />
        ) : (
          <View style={styles.icon}>
            <Icon name="add" color="primary" />
          </View>
        )}
        <Input
          ref={inputRef}
          aria-label={t('quickAdd.label')}
          placeholder={t('quickAdd.placeholder')}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={addTypedItem}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          // The keyboard stays open for the next item; the browser reads only `blurOnSubmit`.
          submitBehavior="submit"
          blurOnSubmit={false}
          returnKeyType="done"
          autoComplete="off"
          // On iOS a correction can arrive after `onSubmitEditing`.
          autoCorrect={false}
          style={styles.input}
        />
        {entry ? (
          <IconButton
            icon="arrow-up"
            label={t('quickAdd.submit')}
            color="onPrimary"
            background="primary"
            onPress={addTypedItem}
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
    borderRadius: RADIUS.full,
  },
  // As wide as the clear button that replaces it, so that the text does not shift.
  icon: { width: 44, alignItems: 'center' },
  input: { flex: 1, alignSelf: 'stretch' },
});
