import { isSameStore } from '@tallybag/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { Chip } from '../common/controls/Chip.js';
import { IconButton } from '../common/controls/IconButton.js';
import { FormField } from '../common/forms/FormField.js';
import { Text } from '../common/Text.js';

/** The store of a `useTripForm`: one of `storeNames`, a typed one, or none. */
export function StoreChoice({ form, storeNames }) {
  const { t } = useTranslation('trips');
  const [isTyping, setIsTyping] = useState(false);
  const isSelected = (name) => isSameStore(name, form.storeName);

  function startTyping() {
    form.selectStore(null);
    setIsTyping(true);
  }

  return (
    <>
      {(storeNames.length > 0 || !isTyping) && (
        <View role="group" aria-label={t('store.label')} style={styles.chips}>
          <Text variant="label" color="textSecondary">
            {t('store.label')}
          </Text>
          {storeNames.map((name) => (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              aria-checked={isSelected(name)}
              icon={isSelected(name) ? 'checkmark' : undefined}
              color={isSelected(name) ? 'primary' : 'text'}
              background={isSelected(name) ? 'primaryContainer' : 'surfaceVariant'}
              onPress={() => form.selectStore(isSelected(name) ? null : name)}
              style={styles.chip}
            />
          ))}
          {!isTyping && (
            <IconButton
              icon="add"
              label={t('store.add')}
              background="surfaceVariant"
              size={40}
              iconSize={18}
              onPress={startTyping}
            />
          )}
        </View>
      )}
      {isTyping && (
        <FormField
          control={form.control}
          name="storeName"
          label={t('store.name')}
          autoCapitalize="words"
          autoFocus
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.xs,
  },
  chip: { minHeight: 40, paddingHorizontal: 10, gap: SPACING.xs },
});
