import { formatItemName } from '@tallybag/common';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { RowIconButton } from '../common/controls/RowIconButton.js';
import { Row } from '../common/controls/Row.js';

export const RestockRow = memo(function RestockRow({
  suggestion,
  emoji,
  subtitle,
  addLabel,
  onOpen,
  onAdd,
}) {
  return (
    <View style={styles.row}>
      <Row
        emoji={emoji}
        title={formatItemName(suggestion.name)}
        subtitle={subtitle}
        onPress={() => onOpen(suggestion)}
        style={styles.details}
      />
      <RowIconButton
        icon="add-circle"
        label={addLabel}
        color="primary"
        iconSize={30}
        onPress={() => onAdd(suggestion)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  details: { flex: 1 },
});
