import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../common/controls/Chip.js';

export function ReorderTasksButton({ listId }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  return (
    <Chip
      icon="swap-vertical"
      label={t('order.open')}
      color="primary"
      background={null}
      onPress={() => navigation.navigate('ReorderTasks', { listId })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginHorizontal: 0 },
});
