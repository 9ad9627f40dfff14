import { getListTraits, showsMoney } from '@tallybag/common';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useOverBudgetToast } from '../../hooks/items/useOverBudgetToast.js';
import { useHeaderPinning } from '../../hooks/lists/useHeaderPinning.js';
import { useKeepScreenOn } from '../../hooks/lists/useKeepScreenOn.js';
import { useItems } from '../../hooks/items/useItems.js';
import { useList } from '../../hooks/lists/useLists.js';
import { useDeleteItem } from '../../hooks/items/useItemActions.js';
import { useProAccess } from '../../hooks/account/useProAccess.js';
import { useQuickAdd } from '../../hooks/quickAdd/useQuickAdd.js';
import { useSectionFilter } from '../../hooks/sections/useSectionFilter.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { useStableCallback } from '../../hooks/common/useStableCallback.js';
import { useStoreFilter } from '../../hooks/stores/useStoreFilter.js';
import { useToggleItem } from '../../hooks/items/useToggleItem.js';
import { useAssigneeFilter } from '../../hooks/tasks/useAssigneeFilter.js';
import { Pane } from '../common/layout/Screen.js';
import { SectionChips } from '../sections/SectionChips.js';
import { ListAccessNotice } from '../sharing/ListAccessNotice.js';
import { StoreChips } from '../stores/StoreChips.js';
import { StoreMoveBar } from '../stores/StoreMoveBar.js';
import { RemovedItemsNotice } from '../sync/RemovedItemsNotice.js';
import { EarlierShopNotice } from '../trips/EarlierShopNotice.js';
import { FinishedShopNotice } from '../trips/FinishedShopNotice.js';
import { FinishShopButton } from '../trips/FinishShopButton.js';
import { MineChip } from '../tasks/MineChip.js';
import { ReminderNotice } from '../tasks/ReminderNotice.js';
import { EmptyList } from '../items/EmptyList.js';
import { ItemList } from '../items/ItemList.js';
import { BudgetHeader } from './BudgetHeader.js';
import { ListPaneHeader } from './ListPaneHeader.js';
import { ListSheets } from './ListSheets.js';
import { QuickAddField } from '../quickAdd/QuickAddField.js';
import { SuggestionPanel } from '../quickAdd/SuggestionPanel.js';

/**
 * One list, on its own screen or beside Home. `dismissal` and `onDismiss` are `ScreenHeader`'s.
 * `missingPane` replaces a list that no longer exists. Home has none, as it selects another list.
 */
export function ListPane({ listId, missingPane, dismissal, onDismiss, style }) {
  const list = useList(listId);
  const items = useItems(listId);

  if (list === null && missingPane) {
    return missingPane;
  }
  if (!list || !items) {
    return <Pane style={style} />;
  }
  return (
    <LoadedListPane
      list={list}
      items={items}
      dismissal={dismissal}
      onDismiss={onDismiss}
      style={style}
    />
  );
}

function LoadedListPane({ list: storedList, items, dismissal, onDismiss, style }) {
  const storeFilter = useStoreFilter(storedList, items);
  const { list } = storeFilter;
  const { requirePro } = useProAccess();
  const toggle = useToggleItem(list);
  const deleteItem = useDeleteItem();
  const actionsSheet = useSheet();
  const calculatorSheet = useSheet();
  const priceSheet = useSheet();
  const editorSheet = useSheet();
  const reactivationSheet = useSheet();
  const finishSheet = useSheet();
  const sectionFilter = useSectionFilter(list, storeFilter.items);
  const assigneeFilter = useAssigneeFilter(list, items, sectionFilter.items);
  const quickAdd = useQuickAdd(list, {
    assigneeId: assigneeFilter.assigneeId,
    section: sectionFilter.selectedSection?.name,
    onAdded: sectionFilter.revealItem,
    onPriceNeeded: priceSheet.open,
  });
  const { isPinned, handleLayout } = useHeaderPinning();
  useOverBudgetToast(list, items, toggle);
  useKeepScreenOn();

  const isTyping = quickAdd.entries.length > 0;
  const openReactivation = useStableCallback(() =>
    requirePro('restock', () => reactivationSheet.open()),
  );

  // Memoized, so that typing in quick add does not render the rows.
  const budgetHeader = useMemo(
    () =>
      (items.length > 0 || list.budgetMinor !== null) && (
        <BudgetHeader
          list={list}
          items={items}
          onOpenCalculator={calculatorSheet.open}
          onLayout={handleLayout}
        />
      ),
    [calculatorSheet.open, handleLayout, items, list],
  );
  const listHeader = useMemo(
    () => (
      <>
        {!isPinned && budgetHeader}
        <ListAccessNotice list={list} />
        <RemovedItemsNotice list={list} />
        <EarlierShopNotice list={list} items={items} onFinish={finishSheet.open} />
        <FinishedShopNotice list={list} items={items} />
        {getListTraits(list.type).hasDueDates && <ReminderNotice items={items} />}
        <StoreChips filter={storeFilter} items={items} />
        <SectionChips
          filter={sectionFilter}
          leadingChip={assigneeFilter.isOffered && <MineChip filter={assigneeFilter} />}
        />
      </>
    ),
    [
      assigneeFilter,
      budgetHeader,
      finishSheet.open,
      isPinned,
      items,
      list,
      sectionFilter,
      storeFilter,
    ],
  );
  const listFooter = useMemo(
    () => <FinishShopButton list={list} items={items} onPress={finishSheet.open} />,
    [finishSheet.open, items, list],
  );

  const header = (
    <>
      <ListPaneHeader
        list={list}
        dismissal={dismissal}
        onDismiss={onDismiss}
        onReactivate={openReactivation}
        onOpenActions={actionsSheet.open}
      />
      {isPinned && <View style={styles.pinnedHeader}>{budgetHeader}</View>}
    </>
  );

  return (
    <Pane
      header={header}
      footer={
        <StoreMoveBar items={items} storeNames={storeFilter.storeNames}>
          <QuickAddField list={list} items={items} quickAdd={quickAdd} />
        </StoreMoveBar>
      }
      isScrollable={false}
      hasFades={false}
      // At the bottom, a toast's Undo would cover the add button of the last suggestion.
      toastEdge={isTyping ? 'top' : 'bottom'}
      style={style}
    >
      {sectionFilter.items.length === 0 ? (
        <EmptyList
          list={list}
          header={listHeader}
          onAdd={({ name }) => quickAdd.submitEntries([{ name, source: 'suggestion' }])}
        />
      ) : (
        <ItemList
          list={list}
          items={assigneeFilter.items}
          isMineSelected={assigneeFilter.isMineSelected}
          hasPrices={showsMoney(list, items)}
          selectedSection={sectionFilter.selectedSection}
          header={listHeader}
          footer={listFooter}
          isBelowCard={isPinned}
          scrollTargetItemId={quickAdd.addedItemId}
          onToggle={toggle.toggleItem}
          onEdit={editorSheet.open}
          onDelete={deleteItem}
          onEditPrice={priceSheet.open}
        />
      )}
      {isTyping && (
        <SuggestionPanel
          list={list}
          items={items}
          quickAdd={quickAdd}
          onToggle={toggle.toggleItem}
        />
      )}
      <ListSheets
        list={list}
        items={items}
        actionsSheet={actionsSheet}
        calculatorSheet={calculatorSheet}
        priceSheet={priceSheet}
        editorSheet={editorSheet}
        finishSheet={finishSheet}
        reactivationSheet={reactivationSheet}
        onDeleteItem={deleteItem}
        onReactivate={openReactivation}
      />
    </Pane>
  );
}

const styles = StyleSheet.create({
  pinnedHeader: { zIndex: 1, paddingHorizontal: SPACING.lg },
});
