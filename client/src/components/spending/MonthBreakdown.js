import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { LIST_TYPE_ICONS } from '../../constants/listTypes.js';
import { useCategories } from '../../hooks/categories/useCategories.js';
import { SectionHeading } from '../common/layout/SectionHeading.js';
import { ExpandableGroup } from './ExpandableGroup.js';
import { PriceChangeRow } from './PriceChangeRow.js';
import { TotalsCard } from './TotalsCard.js';

/**
 * The cards of a month's `summary`: by category, price changes and by list. It is memoized because
 * an expanded card is not virtualized.
 */
export const MonthBreakdown = memo(function MonthBreakdown({ summary, currency, listsById }) {
  const { t } = useTranslation('spending');
  const { getCategory } = useCategories();
  const { categoryTotals, listTotals, priceChanges, days } = summary;

  /** Another member's custom category is known only from its purchases. */
  function describeCategory(categoryId) {
    const isInCategory = (purchase) => purchase.categoryId === categoryId;
    const day = days.find(({ purchases }) => purchases.some(isInCategory));
    return getCategory(day.purchases.find(isInCategory));
  }

  function describeList(listId) {
    const list = listsById.get(listId);
    if (!list) {
      return { label: t('deletedLists'), icon: '📦' };
    }
    return { label: list.name, icon: LIST_TYPE_ICONS[list.type].emoji };
  }

  return (
    <>
      {categoryTotals.length > 0 && (
        <TotalsCard
          label={t('byCategory')}
          totals={categoryTotals}
          currency={currency}
          describeId={describeCategory}
        />
      )}
      {priceChanges.length > 0 && (
        <>
          <SectionHeading emoji="🏷️" title={t('priceChanges')} />
          <ExpandableGroup
            label={t('priceChanges')}
            values={priceChanges}
            renderValue={(change) => <PriceChangeRow key={change.purchase.id} change={change} />}
          />
        </>
      )}
      {listTotals.length > 0 && (
        <>
          <SectionHeading emoji="📝" title={t('byList')} />
          <TotalsCard
            label={t('byList')}
            totals={listTotals}
            currency={currency}
            describeId={describeList}
          />
        </>
      )}
    </>
  );
});
