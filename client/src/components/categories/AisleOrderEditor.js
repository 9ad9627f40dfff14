import { filterItemsByStore } from '@tallybag/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAisleOrder } from '../../hooks/categories/useAisleOrder.js';
import { Button } from '../common/controls/Button.js';
import { EmojiTile } from '../common/Emoji.js';
import { Screen } from '../common/layout/Screen.js';
import { ScreenHeader } from '../common/layout/ScreenHeader.js';
import { SegmentedControl } from '../common/controls/SegmentedControl.js';
import { Text } from '../common/Text.js';
import { ReorderableRows } from '../common/controls/ReorderableRows.js';

const SCOPES = ['used', 'all'];

/** Edits the order of the store `storeName`, or without one the order of `list`. */
export function AisleOrderEditor({ list, items, storeName }) {
  const { t } = useTranslation('categories');
  const { categories, isCustomized, moveCategory, resetOrder } = useAisleOrder(
    list,
    filterItemsByStore(items, storeName),
    storeName,
  );
  const [scope, setScope] = useState('used');
  const usedCategories = categories.filter(({ itemCount }) => itemCount > 0);
  const canFilter = usedCategories.length > 1;
  const visibleCategories = canFilter && scope === 'used' ? usedCategories : categories;

  const rows = visibleCategories.map(({ id, label, icon, itemCount }) => ({
    id,
    leading: <EmojiTile emoji={icon} color="surfaceVariant" size={40} />,
    title: label,
    subtitle: itemCount > 0 ? t('aisleOrder.itemCount', { count: itemCount }) : null,
  }));
  const header = (
    <>
      <Text variant="paragraph" color="textSecondary">
        {storeName
          ? t('aisleOrder.storeHint', { storeName })
          : t('aisleOrder.hint', { name: list.name, context: list.type })}
      </Text>
      {canFilter && (
        <SegmentedControl
          label={t('aisleOrder.scope')}
          options={SCOPES.map((value) => ({ value, label: t(`aisleOrder.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('aisleOrder.title', { context: list.type })} />}
      footer={
        isCustomized && (
          <Button
            label={t(storeName ? 'aisleOrder.storeReset' : 'aisleOrder.reset')}
            variant="text"
            onPress={resetOrder}
          />
        )
      }
      isScrollable={false}
    >
      <ReorderableRows
        label={t('aisleOrder.title', { context: list.type })}
        header={header}
        rows={rows}
        onMove={(fromIndex, toIndex) => moveCategory(rows[fromIndex].id, rows[toIndex].id)}
      />
    </Screen>
  );
}
