import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getFailureCode, runAiJob } from '../ai/runAiJob.js';
import { useLocale } from '../common/useLocale.js';
import { useServices } from '../common/useServices.js';

function isReadingFor({ entries, listType, currency }, target) {
  // A price that was left out may be in the currency of `target`.
  const hasForeignPrices = entries.some(({ foreignPrice }) => foreignPrice);
  return listType === target.type && (currency === target.currency || !hasForeignPrices);
}

/**
 * Reads the input of `result` again whenever its last reading does not suit `target`, and passes
 * the new reading to `onReading`, which must keep its identity. A failure changes nothing.
 */
export function useRereading({ result, target, onReading }) {
  const { database } = useServices();
  const locale = useLocale();
  const [reading, setReading] = useState(result.reading);
  const [attemptCount, setAttemptCount] = useState(0);
  const mutation = useMutation({
    mutationFn: (options) => runAiJob(database, result.input, options),
  });
  const { mutate, reset } = mutation;
  const { type: listType, currency } = target;
  const isOutdated = !isReadingFor(reading, target);

  useEffect(() => {
    if (!isOutdated) {
      return undefined;
    }
    function applyReading(newReading) {
      if (newReading.entries.length > 0) {
        setReading(newReading);
        onReading(newReading);
      }
    }
    const controller = new AbortController();
    mutate({ listType, locale, currency, signal: controller.signal }, { onSuccess: applyReading });
    return () => {
      controller.abort();
      reset();
    };
  }, [isOutdated, listType, locale, currency, attemptCount, mutate, reset, onReading]);

  const hasFailed = isOutdated && getFailureCode(mutation) !== null;
  return {
    isPending: isOutdated && !hasFailed,
    hasFailed,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
