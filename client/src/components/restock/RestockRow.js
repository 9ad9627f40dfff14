import { formatItemName } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useIntervalDescription } from '../../hooks/restock/useRestock.js';
import { RowIconButton } from '../common/controls/RowIconButton.js';
import { Row } from '../common/controls/Row.js';

export function RestockRow({ suggestion, emoji, onOpen, onAdd }) {
  const { t } = useTranslation('restock');
  const describeInterval = useIntervalDescription();
  return (
    <View style={styles.row}>
      <Row
        emoji={emoji}
        title={formatItemName(suggestion.name)}
        subtitle={describeInterval(suggestion)}
        onPress={onOpen}
        style={styles.details}
      />
      <RowIconButton
        icon="add-circle"
        label={t('addItem', { name: suggestion.name })}
        color="primary"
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
