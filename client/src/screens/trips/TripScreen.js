import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/controls/Button.js';
import { IconButton } from '../../components/common/controls/IconButton.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Screen } from '../../components/common/layout/Screen.js';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader.js';
import { TripDetails } from '../../components/trips/TripDetails.js';
import { TripEditorSheet } from '../../components/trips/TripEditorSheet.js';
import { TripSummary } from '../../components/trips/TripSummary.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { useUndoFinishTrip } from '../../hooks/trips/useFinishTrip.js';
import { useTrip, useTripDeletion } from '../../hooks/trips/useTrip.js';
import { useFinishedTripStore } from '../../store/useFinishedTripStore.js';

/** With `isJustFinished`, the summary of the result in `useFinishedTripStore`, with Undo. */
export function TripScreen({ navigation, route }) {
  const { t } = useTranslation('trips');
  const { tripId, isJustFinished = false } = route.params;
  const summary = useTrip(tripId);
  const finishResult = useFinishedTripStore(({ result }) => result);
  const undoMutation = useUndoFinishTrip();
  const deleteTrip = useTripDeletion();
  const editorSheet = useSheet();

  if (!summary) {
    return (
      <Screen header={<ScreenHeader dismissal="close" />}>
        {summary === null && (
          <EmptyState emojis={['🧾']} title={t('missingTitle')} message={t('missingMessage')} />
        )}
      </Screen>
    );
  }

  if (isJustFinished) {
    const undoFinish = () => {
      navigation.goBack();
      undoMutation.mutate(finishResult);
    };
    const footer = (
      <>
        <Button label={t('summary.done')} onPress={() => navigation.goBack()} />
        <Button variant="text" label={t('common:undo')} onPress={undoFinish} />
      </>
    );
    return (
      <Screen header={<ScreenHeader dismissal="close" />} footer={footer}>
        <TripSummary summary={summary} finishResult={finishResult} />
      </Screen>
    );
  }

  function handleDelete() {
    navigation.goBack();
    deleteTrip(tripId);
  }

  const header = (
    <ScreenHeader title={t('summary.title')} dismissal="close">
      <IconButton icon="create-outline" label={t('edit')} onPress={() => editorSheet.open()} />
    </ScreenHeader>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <TripDetails summary={summary} onDelete={handleDelete} />
      <TripEditorSheet
        trip={summary.trip}
        isOpen={editorSheet.isOpen}
        onClose={editorSheet.close}
      />
    </Screen>
  );
}
