import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { useNewListForm } from '../../hooks/review/useNewListForm.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { formatTargetName } from '../../hooks/stores/formatTargetName.js';
import { Button } from '../common/controls/Button.js';
import { IconButton } from '../common/controls/IconButton.js';
import { PressableSurface } from '../common/controls/PressableSurface.js';
import { FormField } from '../common/forms/FormField.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { ListPickerSheet } from '../lists/ListPickerSheet.js';
import { ListTypePicker } from '../lists/ListTypePicker.js';
import { ListTypeTile } from '../lists/ListTypeTile.js';
import { FormSheet } from '../common/forms/FormSheet.js';

const TILE_SIZE = 34;

/** Chooses the list that receives the items. A new list, whose id is null, can also be named. */
export function ReviewTarget({ target, selectedStore, lists, onSelect, onEditNewList, onLayout }) {
  const { t } = useTranslation('ai');
  const pickerSheet = useSheet();
  const newListSheet = useSheet();
  const isTextLarge = useIsTextLarge();
  const isNewList = target.id === null;
  const label = t(isNewList ? 'review.addToNewList' : 'review.addTo');
  const targetName = formatTargetName({ name: target.name, selectedStore });

  function saveNewList(values) {
    onEditNewList(values);
    newListSheet.close();
  }

  return (
    <>
      <View style={styles.bar} onLayout={onLayout}>
        <PressableSurface
          aria-label={`${label}, ${targetName}`}
          background="surface"
          onPress={() => pickerSheet.open()}
          style={styles.picker}
        >
          {!isTextLarge && (
            <ListTypeTile type={target.type} emoji={target.emoji} size={TILE_SIZE} />
          )}
          <View style={styles.text}>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {label}
            </Text>
            <Text numberOfLines={1}>{targetName}</Text>
          </View>
          <Icon name="chevron-forward" size={18} />
        </PressableSurface>
        {isNewList && (
          <IconButton
            icon="create-outline"
            label={t('review.newListName')}
            background="surface"
            onPress={() => newListSheet.open()}
          />
        )}
      </View>
      <ListPickerSheet
        isOpen={pickerSheet.isOpen}
        onClose={pickerSheet.close}
        title={t('review.addTo')}
        lists={lists}
        selectedListId={target.id}
        hasNewListOption
        onSelect={onSelect}
      />
      <FormSheet
        isOpen={newListSheet.isOpen}
        onClose={newListSheet.close}
        title={t('review.newList')}
      >
        <NewListForm list={target} onSave={saveNewList} />
      </FormSheet>
    </>
  );
}

function NewListForm({ list, onSave }) {
  const { t } = useTranslation('lists');
  const { control, type, changeType, submit } = useNewListForm({ list, onSave });

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('editor.name')}
        selectTextOnFocus
        onSubmitEditing={submit}
      />
      <ListTypePicker value={type} onChange={changeType} />
      <Button label={t('common:save')} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  picker: {
    flex: 1,
    minHeight: SIZES.itemRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.group,
  },
  text: { flex: 1 },
});
