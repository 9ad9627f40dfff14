import { useNavigation } from '@react-navigation/native';
import { useReviewStore } from '../../store/useReviewStore.js';
import { useServices } from '../common/useServices.js';
import { runAiJob } from './runAiJob.js';
import { useAiOptions, useAiTarget } from './useAiOptions.js';
import { useProRequest } from './useProRequest.js';

/**
 * The `useProRequest` of an AI entry screen. `submit({ inputChars, fetchEntries })` calls
 * `fetchEntries(options)` and opens Review with its entries. The input stays with the caller.
 */
export function useAiRequest(kind) {
  const navigation = useNavigation();
  const { database } = useServices();
  const { listId } = useAiTarget();
  const readAiOptions = useAiOptions();

  async function readInput(input, signal) {
    return runAiJob(database, input, { ...(await readAiOptions()), signal });
  }

  function openReview(reading, input) {
    if (reading.entries.length > 0) {
      useReviewStore.setState({ result: { listId, input, reading } });
      navigation.navigate('Review');
    }
  }

  const request = useProRequest({ kind, send: readInput, onSuccess: openReview });
  return { ...request, submit: (input) => request.submit({ ...input, kind }) };
}
