import { useNavigation } from '@react-navigation/native';
import { calculateListTotals, getListTraits } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useDuplicateList, useResetList } from '../../hooks/lists/useListActions.js';
import { useProAccess } from '../../hooks/account/useProAccess.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { showToast } from '../../store/useToastStore.js';
import { ActionGrid, ActionTile } from '../common/controls/ActionTile.js';
import { ConfirmSheet } from '../common/layout/ConfirmSheet.js';
import { Row, RowList } from '../common/controls/Row.js';
import { Sheet, SheetTitle } from '../common/layout/Sheet.js';
import { AiEntryTiles } from '../ai/AiEntryTiles.js';
import { ShareSheet } from '../sharing/ShareSheet.js';
import { PackAgainSheet } from '../templates/PackAgainSheet.js';

export function QuickActionsSheet({ list, items, isOpen, onClose, onReactivate }) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const { isPro } = useProAccess();
  const { formatMoney } = useFormatters(list.currency);
  const resetList = useResetList(list.id);
  const duplicateList = useDuplicateList();
  const resetSheet = useSheet();
  const shareSheet = useSheet();
  const packAgainSheet = useSheet();
  const pendingReset = resetSheet.value;
  const { canPackAgain, hasAisles, hasSections } = getListTraits(list.type);

  function createActionHandler(action) {
    return () => {
      onClose();
      action();
    };
  }

  function requestReset(action) {
    const { spentMinor } = calculateListTotals(list, items);
    if (!items.some((item) => item.checked)) {
      showToast({ message: t('actions.nothingChecked'), icon: 'information-circle' });
    } else if (spentMinor > 0) {
      resetSheet.open({ action, spentMinor });
    } else {
      resetList(action);
    }
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} label={t('detail.quickActions')}>
        <SheetTitle title={t('detail.quickActions')} onClose={onClose} />
        <RowList>
          {canPackAgain && items.length > 0 && (
            <Row
              icon="briefcase-outline"
              title={t('templates:packAgain.title')}
              onPress={createActionHandler(packAgainSheet.open)}
            />
          )}
          <Row
            icon="refresh-outline"
            title={t('actions.uncheckAll.label')}
            onPress={createActionHandler(() => requestReset('uncheckAll'))}
          />
          <Row
            icon="checkmark-done-outline"
            title={t('actions.clearDone.label')}
            onPress={createActionHandler(() => requestReset('clearDone'))}
          />
          <Row
            icon="share-outline"
            title={t('actions.share')}
            onPress={createActionHandler(shareSheet.open)}
          />
        </RowList>
        <ActionGrid>
          <AiEntryTiles listId={list.id} onSelect={onClose} />
          <ActionTile
            emoji="💡"
            tone="warning"
            title={t('detail.reactivate')}
            subtitle={t('detail.reactivateHint', { context: list.type })}
            badge={isPro ? null : t('common:pro')}
            onPress={createActionHandler(onReactivate)}
          />
        </ActionGrid>
        <RowList>
          <Row
            icon="create-outline"
            title={t('actions.edit')}
            onPress={createActionHandler(() =>
              navigation.navigate('ListEditor', { listId: list.id }),
            )}
          />
          {hasSections && (
            <Row
              icon="albums-outline"
              title={t('sections:title')}
              onPress={createActionHandler(() =>
                navigation.navigate('Sections', { listId: list.id }),
              )}
            />
          )}
          {hasAisles && (
            <Row
              icon="swap-vertical-outline"
              title={t('actions.aisleOrder', { context: list.type })}
              subtitle={list.selectedStore}
              onPress={createActionHandler(() =>
                navigation.navigate('AisleOrder', {
                  listId: list.id,
                  storeName: list.selectedStore,
                }),
              )}
            />
          )}
          <Row
            icon="copy-outline"
            title={t('actions.duplicate')}
            onPress={createActionHandler(() => duplicateList(list))}
          />
        </RowList>
      </Sheet>
      {pendingReset && (
        <ConfirmSheet
          isOpen={resetSheet.isOpen}
          onClose={resetSheet.close}
          onConfirm={() => resetList(pendingReset.action)}
          emoji="🧾"
          title={t(`actions.${pendingReset.action}.title`)}
          message={t('actions.resetMessage', { amount: formatMoney(pendingReset.spentMinor) })}
          confirmLabel={t(`actions.${pendingReset.action}.label`)}
        />
      )}
      <PackAgainSheet
        list={list}
        items={items}
        isOpen={packAgainSheet.isOpen}
        onClose={packAgainSheet.close}
      />
      <ShareSheet list={list} items={items} isOpen={shareSheet.isOpen} onClose={shareSheet.close} />
    </>
  );
}
