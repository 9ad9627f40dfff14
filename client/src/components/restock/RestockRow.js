import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useIntervalDescription } from '../../hooks/restock/useRestock.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Row } from '../common/controls/Row.js';

export function RestockRow({ suggestion, emoji, onOpen, onAdd }) {
  const { t } = useTranslation('restock');
  const describeInterval = useIntervalDescription();
  return (
    <View style={styles.row}>
      <Row
        emoji={emoji}
        title={suggestion.name}
        subtitle={describeInterval(suggestion)}
        onPress={onOpen}
        style={styles.details}
      />
      <IconButton
        icon="add-circle"
        label={t('addItem', { name: suggestion.name })}
        color="primary"
        background={null}
        size={SIZES.touchTarget}
        iconSize={30}
        onPress={onAdd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  details: { flex: 1 },
});
