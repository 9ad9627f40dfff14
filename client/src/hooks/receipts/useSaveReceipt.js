import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { saveReceipt } from '../../database/receipts/saveReceipt.js';
import { setFinishedTrip } from '../../store/useFinishedTripStore.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useUndoToast } from '../common/useUndoToast.js';

// The review, and the photos below it.
const RECEIPT_SCREEN_COUNT = 2;

/** Saves a draft, calls `onSaved`, and shows the trip with Undo in place of the receipt's screens. */
export function useSaveReceipt({ onSaved }) {
  const { t } = useTranslation('receipts');
  const navigation = useNavigation();
  const showUndoToast = useUndoToast();
  // A second tap can arrive before the button renders as busy.
  const isSubmitted = useRef(false);

  const mutation = useDatabaseMutation(saveReceipt, {
    onSuccess(result, { scope }) {
      const { trip, isJustFinished, undoToken } = result;
      onSaved();
      navigation.pop(RECEIPT_SCREEN_COUNT);
      if (isJustFinished) {
        setFinishedTrip(result);
      } else {
        showUndoToast(t('review.saved'), undoToken);
      }
      if (!scope.tripId) {
        navigation.navigate('Trip', { tripId: trip.id, isJustFinished });
      }
    },
  });

  function saveDraft(draft) {
    if (!isSubmitted.current) {
      isSubmitted.current = true;
      mutation.mutate(draft, { onError: () => (isSubmitted.current = false) });
    }
  }

  return { saveDraft, isSaving: mutation.isPending || mutation.isSuccess };
}
