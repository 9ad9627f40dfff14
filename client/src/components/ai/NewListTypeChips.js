import { LIST_TYPES } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useAiTarget } from '../../hooks/ai/useAiOptions.js';
import { Chip } from '../common/controls/Chip.js';

/** Chooses the type that the input of `request` is read for. An existing list has its own. */
export function NewListTypeChips({ request }) {
  const { t } = useTranslation('ai');
  const { listId, listType, changeListType } = useAiTarget();

  function selectType(type) {
    if (type !== listType) {
      request.reset();
      changeListType(type);
    }
  }

  if (listId) {
    return null;
  }
  return (
    <View role="radiogroup" aria-label={t('newListType')} style={styles.chips}>
      {LIST_TYPES.map((type) => (
        <Chip
          key={type}
          role="radio"
          aria-checked={type === listType}
          label={t(`lists:types.${type}`)}
          color={type === listType ? 'onAi' : 'text'}
          background={type === listType ? 'ai' : 'surface'}
          onPress={() => selectType(type)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
