import { normalizeName } from '@tallybag/common';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../controls/Chip.js';
import { FormField } from './FormField.js';

/**
 * The text field `name` of `form`, `{ control, changeField, submit }`, with a chip for each of
 * `suggestions`. A tap on the selected chip empties the field.
 */
export function SuggestionField({ form, name, suggestions, suggestionsLabel, ...fieldProps }) {
  const { control, changeField, submit } = form;
  const text = useWatch({ control, name });

  function renderChip(suggestion) {
    const isSelected = normalizeName(suggestion) === normalizeName(text);
    return (
      <Chip
        key={suggestion}
        role="radio"
        aria-checked={isSelected}
        label={suggestion}
        color={isSelected ? 'onPrimary' : 'text'}
        background={isSelected ? 'primary' : 'surfaceVariant'}
        onPress={() => changeField(name, isSelected ? '' : suggestion)}
      />
    );
  }

  return (
    <>
      <FormField control={control} name={name} onSubmitEditing={submit} {...fieldProps} />
      {suggestions.length > 0 && (
        <View role="radiogroup" aria-label={suggestionsLabel} style={styles.chips}>
          {suggestions.map(renderChip)}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
