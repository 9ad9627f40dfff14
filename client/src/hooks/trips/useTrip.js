import { useTranslation } from 'react-i18next';
import { getSpending } from '../../database/spending/spending.js';
import { getTripSummary } from '../../database/trips/getTripSummary.js';
import { deleteTrip, updateTrip } from '../../database/trips/trips.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';
import { useUndoToast } from '../common/useUndoToast.js';

async function readTrip(database, tripId) {
  const summary = await getTripSummary(database, tripId);
  if (!summary) {
    return null;
  }
  const { completedAt, currency } = summary.trip;
  const { currencies } = await getSpending(database, { now: completedAt, monthCount: 1 });
  const month = currencies.find((entry) => entry.currency === currency)?.months[0];
  return month ? { ...summary, month } : null;
}

/** Returns the result of `getTripSummary` with the trip's `month`, or undefined while loading. */
export function useTrip(tripId) {
  return useDatabaseQuery({
    queryKey: ['trip', tripId],
    tables: ['trips', 'purchases', 'lists', 'categories'],
    read: (database) => readTrip(database, tripId),
  }).data;
}

export function useUpdateTrip(tripId) {
  return useDatabaseMutation((database, details) => updateTrip(database, tripId, details));
}

/** Returns a function that deletes a trip by its id and offers Undo. */
export function useTripDeletion() {
  const { t } = useTranslation('trips');
  const showUndoToast = useUndoToast();
  return useDatabaseMutation(deleteTrip, {
    onSuccess: ({ undoToken }) => showUndoToast(t('deleted'), undoToken),
  }).mutate;
}
