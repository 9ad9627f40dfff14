import { isSameSection } from '@tallybag/common';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../common/controls/Chip.js';
import { FormField } from '../common/forms/FormField.js';

/** The section of `form`, which is from `useItemForm`: typed, or one tap on one of `names`. */
export function SectionField({ form, names }) {
  const { t } = useTranslation('sections');
  const { control, changeField, submit } = form;
  const text = useWatch({ control, name: 'section' });

  function renderChip(name) {
    const isSelected = isSameSection(name, text);
    return (
      <Chip
        key={name}
        role="radio"
        aria-checked={isSelected}
        label={name}
        color={isSelected ? 'onInverseSurface' : 'text'}
        background={isSelected ? 'inverseSurface' : 'surfaceVariant'}
        onPress={() => changeField('section', isSelected ? '' : name)}
      />
    );
  }

  return (
    <>
      <FormField
        control={control}
        name="section"
        label={t('section')}
        placeholder={t('placeholder')}
        onSubmitEditing={submit}
      />
      {names.length > 0 && (
        <View role="radiogroup" aria-label={t('title')} style={styles.chips}>
          {names.map(renderChip)}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
