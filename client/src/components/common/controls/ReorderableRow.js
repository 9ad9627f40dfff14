import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { RADIUS, SIZES, SPACING } from '../../../constants/theme.js';
import { useIsTextLarge } from '../../../hooks/common/useIsTextLarge.js';
import { Card } from '../layout/Card.js';
import { Icon } from '../Icon.js';
import { Row } from './Row.js';
import { RowIconButton } from './RowIconButton.js';

const ACTION_OFFSETS = { moveUp: -1, moveDown: 1 };
const KEY_OFFSETS = { ArrowUp: -1, ArrowDown: 1 };

/** A row that moves by its handle, by accessibility actions and by the arrow keys. */
export function ReorderableRow({ row, index, rowCount, onMove }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const position = t('reorder.position', { position: index + 1, count: rowCount });
  const canMoveByOffset = (offset) => index + offset >= 0 && index + offset < rowCount;
  const actions = Object.keys(ACTION_OFFSETS)
    .filter((name) => canMoveByOffset(ACTION_OFFSETS[name]))
    .map((name) => ({ name, label: t(`reorder.${name}`) }));
  const editActions = row.onEdit ? [{ name: 'edit', label: t('edit') }] : [];

  function moveByOffset(offset) {
    if (canMoveByOffset(offset)) {
      onMove(index, index + offset);
    }
  }

  function handleKeyDown(event) {
    if (event.key in KEY_OFFSETS) {
      event.preventDefault();
      moveByOffset(KEY_OFFSETS[event.key]);
    }
  }

  return (
    <Card
      accessible
      role="listitem"
      tabIndex={0}
      aria-label={[row.title, row.subtitle, position].filter(Boolean).join(', ')}
      accessibilityActions={[...actions, ...editActions]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'edit'
          ? row.onEdit()
          : moveByOffset(ACTION_OFFSETS[nativeEvent.actionName])
      }
      onKeyDown={handleKeyDown}
      style={styles.card}
    >
      <Row
        leading={row.leading}
        title={row.title}
        subtitle={row.subtitle}
        style={isTextLarge && row.onEdit ? styles.wideRow : styles.row}
      />
      {row.onEdit && (
        <RowIconButton
          icon="create-outline"
          label={`${t('edit')} ${row.title}`}
          onPress={row.onEdit}
        />
      )}
      <Sortable.Handle>
        <View style={styles.handle}>
          <Icon name="reorder-three" size={26} />
        </View>
      </Sortable.Handle>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 0,
    padding: 0,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
  },
  row: { flex: 1 },
  // Moves both buttons below the title.
  wideRow: { width: '100%', paddingRight: SPACING.md },
  handle: { width: SIZES.row, height: SIZES.row, alignItems: 'center', justifyContent: 'center' },
});
