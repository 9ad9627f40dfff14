import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useReview } from '../../hooks/ai/useReview.js';
import { useReviewSubmission } from '../../hooks/ai/useReviewSubmission.js';
import { useCategories } from '../../hooks/categories/useCategories.js';
import { useDiscardGuard } from '../../hooks/common/forms/useDiscardGuard.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { Button } from '../common/controls/Button.js';
import { Chip } from '../common/controls/Chip.js';
import { DiscardSheet } from '../common/layout/ConfirmSheet.js';
import { Notice } from '../common/Notice.js';
import { Screen } from '../common/layout/Screen.js';
import { ScreenHeader } from '../common/layout/ScreenHeader.js';
import { Text } from '../common/Text.js';
import { ItemForm } from '../items/ItemForm.js';
import { FormSheet } from '../common/forms/FormSheet.js';
import { ReviewRow } from './ReviewRow.js';
import { ReviewTarget } from './ReviewTarget.js';

export function ReviewForm({ result, lists }) {
  const { t } = useTranslation('ai');
  const review = useReview({ result, lists });
  const { rows, selectedRows, target } = review;
  const discardGuard = useDiscardGuard(review.hasEdits);
  const { addRows, isSaving } = useReviewSubmission({ onSaved: discardGuard.allowRemoval });
  const { getCategory } = useCategories();
  const editorSheet = useSheet();

  function saveRow(changes) {
    review.editRow(editorSheet.value.id, changes);
    editorSheet.close();
  }

  const renderRow = ({ item: row, index }) => (
    <ReviewRow
      row={row}
      category={getCategory(row)}
      currency={target.currency}
      isDuplicate={review.duplicateNames.has(row.name)}
      isFirst={index === 0}
      isLast={index === rows.length - 1}
      onToggle={review.toggleRow}
      onEdit={editorSheet.open}
    />
  );

  const header = (
    <ScreenHeader title={t('review.title')}>
      <Chip
        label={t(review.isAllSelected ? 'common:selectNone' : 'common:selectAll')}
        color="primary"
        background={null}
        onPress={review.toggleAllRows}
      />
    </ScreenHeader>
  );

  const footer = (
    <>
      <SelectionSummary count={selectedRows.length} target={target} />
      <Button
        label={t('review.add')}
        isDisabled={selectedRows.length === 0}
        isLoading={isSaving}
        onPress={() => addRows(target, selectedRows)}
      />
    </>
  );

  const targetSection = (
    <View style={styles.target}>
      <ReviewTarget
        target={target}
        lists={lists}
        onSelect={review.selectTarget}
        onEditNewList={review.editNewList}
      />
      {review.hasForeignPrices && (
        <Notice
          tone="warning"
          icon="pricetag-outline"
          title={t('review.foreignPricesTitle')}
          message={t('review.foreignPricesMessage', { currency: target.currency })}
        />
      )}
    </View>
  );

  return (
    <>
      <Screen header={header} footer={footer} isScrollable={false}>
        <FlashList
          data={rows}
          renderItem={renderRow}
          keyExtractor={(row) => String(row.id)}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={<ResultNotice rows={rows} />}
          ListFooterComponent={targetSection}
        />
      </Screen>
      <FormSheet
        isOpen={editorSheet.isOpen}
        onClose={editorSheet.close}
        title={t('items:editor.title')}
        renderForm={(formProps) => (
          <ItemForm
            item={editorSheet.value}
            currency={target.currency}
            onSave={saveRow}
            {...formProps}
          />
        )}
      />
      <DiscardSheet {...discardGuard.sheetProps} />
    </>
  );
}

function ResultNotice({ rows }) {
  const { t } = useTranslation('ai');
  const uncertainCount = rows.filter(({ isUncertain }) => isUncertain).length;
  return (
    <Notice
      tone="ai"
      icon="sparkles"
      title={t('review.found', { count: rows.length })}
      message={
        uncertainCount > 0
          ? t('review.uncertainHint', { count: uncertainCount })
          : t('review.editHint')
      }
      style={styles.notice}
    />
  );
}

/** Shows the target's name beside the button, because a long result hides the target picker. */
function SelectionSummary({ count, target }) {
  const { t } = useTranslation('ai');
  const summaryKey = target.id ? 'review.summary' : 'review.summaryNewList';
  return (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={2}
      isCentered
      style={styles.summary}
    >
      {count === 0 ? t('review.noneSelected') : t(summaryKey, { count, name: target.name })}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  notice: { marginBottom: SPACING.md },
  target: { gap: SPACING.md, marginTop: SPACING.md },
  summary: { paddingVertical: SPACING.xs },
});
