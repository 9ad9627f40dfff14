import { memo } from 'react';
import { CalculatorSheet } from '../calculator/CalculatorSheet.js';
import { PricePadSheet } from '../calculator/PricePadSheet.js';
import { ItemEditorSheet } from '../items/ItemEditorSheet.js';
import { ReactivationSheet } from '../restock/ReactivationSheet.js';
import { FinishShopSheet } from '../trips/FinishShopSheet.js';
import { QuickActionsSheet } from './QuickActionsSheet.js';

/**
 * The sheets of a list, each with its state from `useSheet`. A sheet's modules, hooks and queries
 * do not run before it first opens.
 */
export const ListSheets = memo(function ListSheets({
  list,
  items,
  actionsSheet,
  calculatorSheet,
  priceSheet,
  editorSheet,
  finishSheet,
  reactivationSheet,
  onDeleteItem,
  onReactivate,
}) {
  const getProps = ({ isOpen, close }) => ({ list, items, isOpen, onClose: close });
  return (
    <>
      {actionsSheet.hasOpened && (
        <QuickActionsSheet {...getProps(actionsSheet)} onReactivate={onReactivate} />
      )}
      {calculatorSheet.hasOpened && <CalculatorSheet {...getProps(calculatorSheet)} />}
      {priceSheet.hasOpened && (
        <PricePadSheet
          {...getProps(priceSheet)}
          itemId={priceSheet.value}
          onSelectItem={priceSheet.open}
        />
      )}
      {editorSheet.hasOpened && (
        <ItemEditorSheet
          {...getProps(editorSheet)}
          item={editorSheet.value}
          onDelete={onDeleteItem}
        />
      )}
      {finishSheet.hasOpened && (
        <FinishShopSheet
          {...getProps(finishSheet)}
          selectedStore={list.selectedStore}
          checkedBefore={finishSheet.value}
        />
      )}
      {reactivationSheet.hasOpened && <ReactivationSheet {...getProps(reactivationSheet)} />}
    </>
  );
});
