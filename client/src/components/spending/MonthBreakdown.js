import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getListIcon } from '../lists/ListTypeTile.js';
import { SectionHeading } from '../common/layout/SectionHeading.js';
import { CategoryCard } from './CategoryCard.js';
import { ExpandableGroup } from './ExpandableGroup.js';
import { PriceChangeRow } from './PriceChangeRow.js';
import { TotalsCard } from './TotalsCard.js';
import { TripRow } from './TripRow.js';

/**
 * The cards of the `report`'s month: categories, trips, price changes and lists. It is memoized
 * because an expanded card is not virtualized.
 */
export const MonthBreakdown = memo(function MonthBreakdown({ report }) {
  const { t } = useTranslation('spending');
  const { summary, currency, listsById, accountId } = report;
  const { trips, listTotals, priceChanges } = summary;

  function describeList(listId) {
    const list = listsById.get(listId);
    if (!list) {
      return { label: t('deletedLists'), icon: '📦' };
    }
    return { label: list.name, icon: getListIcon(list).emoji };
  }

  const renderTrip = (trip) => (
    <TripRow
      key={trip.id}
      trip={trip}
      listName={listsById.get(trip.listId)?.name}
      accountId={accountId}
    />
  );

  return (
    <>
      <CategoryCard summary={summary} currency={currency} />
      {trips.length > 0 && (
        <>
          <SectionHeading title={t('trips')} />
          <ExpandableGroup label={t('trips')} values={trips} renderValue={renderTrip} />
        </>
      )}
      {priceChanges.length > 0 && (
        <>
          <SectionHeading title={t('priceChanges')} />
          <ExpandableGroup
            label={t('priceChanges')}
            values={priceChanges}
            renderValue={(change) => <PriceChangeRow key={change.purchase.id} change={change} />}
          />
        </>
      )}
      {listTotals.length > 0 && (
        <>
          <SectionHeading title={t('byList')} />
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
