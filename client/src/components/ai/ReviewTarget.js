import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useNewListForm } from '../../hooks/ai/useNewListForm.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { Button } from '../common/controls/Button.js';
import { EmojiTile } from '../common/Emoji.js';
import { FormField } from '../common/forms/FormField.js';
import { PickerField } from '../common/forms/PickerField.js';
import { RowGroup } from '../common/controls/Row.js';
import { ListPickerSheet } from '../lists/ListPickerSheet.js';
import { ListTypePicker } from '../lists/ListTypePicker.js';
import { ListTypeTile } from '../lists/ListTypeTile.js';
import { FormSheet } from '../common/forms/FormSheet.js';

const TILE_SIZE = 40;

/** Chooses the list that receives the items. A new list, whose id is null, can also be named. */
export function ReviewTarget({ target, lists, onSelect, onEditNewList }) {
  const { t } = useTranslation('ai');
  const pickerSheet = useSheet();
  const newListSheet = useSheet();
  const isNewList = target.id === null;
  const typeTile = <ListTypeTile type={target.type} size={TILE_SIZE} />;

  function saveNewList(values) {
    onEditNewList(values);
    newListSheet.close();
  }

  return (
    <>
      <RowGroup>
        <PickerField
          label={t('review.addTo')}
          value={isNewList ? t('review.newList') : target.name}
          leading={isNewList ? <EmojiTile emoji="📝" size={TILE_SIZE} /> : typeTile}
          background="surface"
          onPress={() => pickerSheet.open()}
          style={styles.field}
        />
        {isNewList && (
          <PickerField
            label={t('review.newListName')}
            value={target.name}
            leading={typeTile}
            background="surface"
            onPress={() => newListSheet.open()}
            style={styles.field}
          />
        )}
      </RowGroup>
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
        renderForm={(formProps) => (
          <NewListForm list={target} onSave={saveNewList} {...formProps} />
        )}
      />
    </>
  );
}

function NewListForm({ list, onSave, onDirtyChange }) {
  const { t } = useTranslation('lists');
  const { control, type, isDirty, changeType, submit } = useNewListForm({ list, onSave });

  useEffect(() => {
    onDirtyChange(isDirty);
  }, [isDirty, onDirtyChange]);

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
  field: {
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
