import { showsMoney } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useDiscardGuard } from '../../hooks/common/forms/useDiscardGuard.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { useHeaderPinning } from '../../hooks/lists/useHeaderPinning.js';
import { useReview } from '../../hooks/review/useReview.js';
import { useReviewSubmission } from '../../hooks/review/useReviewSubmission.js';
import { useReviewTarget } from '../../hooks/review/useReviewTarget.js';
import { Button } from '../common/controls/Button.js';
import { Chip } from '../common/controls/Chip.js';
import { FormSheet } from '../common/forms/FormSheet.js';
import { DiscardSheet } from '../common/layout/ConfirmSheet.js';
import { Screen } from '../common/layout/Screen.js';
import { ScreenHeader } from '../common/layout/ScreenHeader.js';
import { ItemForm } from '../items/ItemForm.js';
import { ReviewList } from './ReviewList.js';
import { RowNotices, TargetNotice } from './ReviewNotices.js';
import { ReviewTarget } from './ReviewTarget.js';
import { TypedRowForm } from './TypedRowForm.js';

export function ReviewForm({ result, lists }) {
  const { t } = useTranslation('ai');
  const target = useReviewTarget({ result, lists });
  const { list } = target;
  const review = useReview({ result, target: list });
  const { itemRows, rereading } = review;
  const discardGuard = useDiscardGuard(review.hasChoices || target.isChanged);
  const { addRows, isSaving } = useReviewSubmission({ onSaved: discardGuard.allowRemoval });
  const { isPinned, handleLayout } = useHeaderPinning();
  const editorSheet = useSheet();
  const typedRowSheet = useSheet();

  function saveRow(changes) {
    review.editRow(editorSheet.value.id, changes);
    editorSheet.close();
  }

  function saveTypedRows(entries) {
    review.addTypedRows(entries);
    typedRowSheet.close();
  }

  function addSelectedRows() {
    const store = target.selectedStore;
    addRows(
      list,
      review.getSelectedEntries().map((entry) => ({ ...entry, store: entry.store ?? store })),
    );
  }

  const selectionChip = itemRows.length > 0 && (
    <Chip
      label={t(review.isAllSelected ? 'common:selectNone' : 'common:selectAll')}
      color="primary"
      background={null}
      onPress={review.toggleAllRows}
    />
  );

  const targetControls = (
    <>
      <TargetNotice isTargetDeleted={target.isDeleted} rereading={rereading} />
      <ReviewTarget
        target={list}
        selectedStore={target.selectedStore}
        lists={lists}
        onSelect={target.selectList}
        onEditNewList={target.editNewList}
        onLayout={handleLayout}
      />
    </>
  );

  const header = <ScreenHeader title={t('review.title')}>{isPinned && selectionChip}</ScreenHeader>;

  const listHeader = (
    <>
      {!isPinned && (
        <View style={styles.controls}>
          {targetControls}
          {selectionChip}
        </View>
      )}
      <RowNotices itemRows={itemRows} currency={list.currency} />
    </>
  );

  const footer = (
    <>
      {isPinned && targetControls}
      {rereading.isPending ? (
        <Button label={t('review.rereading')} variant="ai" isLoading />
      ) : (
        <Button
          label={t('review.add')}
          isDisabled={!review.hasSelection}
          isLoading={isSaving}
          onPress={addSelectedRows}
        />
      )}
    </>
  );

  return (
    <>
      <Screen header={header} footer={footer} isScrollable={false}>
        <ReviewList
          review={review}
          list={list}
          header={listHeader}
          onEditRow={editorSheet.open}
          onAddRow={() => typedRowSheet.open()}
        />
      </Screen>
      <FormSheet
        isOpen={editorSheet.isOpen}
        onClose={editorSheet.close}
        title={t('items:editor.title')}
      >
        <ItemForm
          item={editorSheet.value}
          listType={list.type}
          hasPrices={showsMoney(list, itemRows)}
          currency={list.currency}
          onSave={saveRow}
        />
      </FormSheet>
      <FormSheet
        isOpen={typedRowSheet.isOpen}
        onClose={typedRowSheet.close}
        title={t('review.addRow')}
      >
        <TypedRowForm list={list} onSave={saveTypedRows} />
      </FormSheet>
      <DiscardSheet {...discardGuard.sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
