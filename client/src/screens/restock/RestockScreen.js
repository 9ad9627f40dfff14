import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common/controls/Chip.js';
import { LoadingCover } from '../../components/common/LoadingCover.js';
import { LoadingState } from '../../components/common/LoadingState.js';
import { Screen } from '../../components/common/layout/Screen.js';
import { TabHeader } from '../../components/common/layout/ScreenHeader.js';
import { ListPickerSheet } from '../../components/lists/ListPickerSheet.js';
import { EmptyRestock } from '../../components/restock/EmptyRestock.js';
import { RestockPreview } from '../../components/restock/RestockPreview.js';
import { createRestockSections } from '../../components/restock/restockSections.js';
import { RestockSuggestions } from '../../components/restock/RestockSuggestions.js';
import { useProAccess } from '../../hooks/account/useProAccess.js';
import { useRestock, useSetRestockTarget } from '../../hooks/restock/useRestock.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';

export function RestockScreen() {
  return <RestockContent {...useRestock()} />;
}

/** Memoized, because `useRestock` renders at each change of focus. */
const RestockContent = memo(function RestockContent({ restock, isOutdated }) {
  const { t } = useTranslation('restock');
  const { isPro } = useProAccess();
  const pickerSheet = useSheet();
  const setTarget = useSetRestockTarget();
  const plainHeader = <TabHeader title={t('title')} />;
  const sections = useMemo(() => (restock ? createRestockSections(restock) : []), [restock]);
  const hasSuggestionList = isPro && sections.length > 0;

  if (!restock || (isOutdated && !hasSuggestionList)) {
    return (
      <Screen header={plainHeader}>
        <LoadingState />
      </Screen>
    );
  }

  const list = restock.targetList;

  if (!isPro) {
    return (
      <Screen header={plainHeader}>
        <RestockPreview sections={sections} list={list} />
      </Screen>
    );
  }
  if (sections.length === 0) {
    return (
      <Screen header={plainHeader}>
        <EmptyRestock hasHistory={restock.hasHistory} />
      </Screen>
    );
  }

  const header = (
    <TabHeader title={t('title')}>
      {restock.lists.length > 1 && (
        <Chip
          icon="swap-horizontal"
          label={t('changeList')}
          color="primary"
          onPress={() => pickerSheet.open()}
        />
      )}
    </TabHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <LoadingCover isLoading={isOutdated}>
        <RestockSuggestions sections={sections} list={list} />
      </LoadingCover>
      <ListPickerSheet
        isOpen={pickerSheet.isOpen}
        onClose={pickerSheet.close}
        title={t('pickerTitle')}
        lists={restock.lists}
        selectedListId={list?.id}
        onSelect={({ id }) => setTarget(id)}
      />
    </Screen>
  );
});
