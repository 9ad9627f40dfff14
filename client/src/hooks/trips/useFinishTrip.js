import { useNavigation } from '@react-navigation/native';
import { getDistinctStores } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { finishTrip, undoFinishTrip } from '../../database/trips/finishTrip.js';
import { listRecentStoreNames } from '../../database/trips/listTrips.js';
import { setFinishedTrip } from '../../store/useFinishedTripStore.js';
import { hideToast, showToast } from '../../store/useToastStore.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';
import { useExclusiveMutation } from '../common/useExclusiveMutation.js';

/** Returns the mutation that finishes a shop with the options of `finishTrip`, and opens its summary. */
export function useFinishTrip(listId, { onFinished }) {
  const navigation = useNavigation();
  return useExclusiveMutation((database, options) => finishTrip(database, listId, options), {
    onSuccess(result) {
      // An earlier toast, such as that of an Undo of this shop, is no longer true.
      hideToast();
      setFinishedTrip(result);
      onFinished();
      navigation.navigate('Trip', { tripId: result.trip.id, isJustFinished: true });
    },
  });
}

export function useUndoFinishTrip() {
  const { t } = useTranslation('trips');
  return useDatabaseMutation(undoFinishTrip, {
    onSuccess: ({ isStillFinished }) =>
      showToast({ message: t(isStillFinished ? 'summary.stillFinished' : 'summary.undone') }),
  });
}

/** Returns the stores of the list's items and of its recent trips. */
export function useStoreChoices(list, items) {
  const { data: recentNames = [] } = useDatabaseQuery({
    queryKey: ['recentStoreNames', list.id],
    tables: ['trips'],
    read: (database) => listRecentStoreNames(database, list.id),
  });
  return getDistinctStores([...items.map(({ store }) => store), ...recentNames]);
}
