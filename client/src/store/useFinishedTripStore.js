import { create } from 'zustand';

/** The `result` of the `finishTrip` whose summary is open, which Undo needs. */
export const useFinishedTripStore = create(() => ({ result: null }));

export function setFinishedTrip(result) {
  useFinishedTripStore.setState({ result });
}
