import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useTranslation } from 'react-i18next';

const DEFAULT_RETRY_SECONDS = 60;

/** Returns a function that converts an account or billing error, or null, to its message. */
export function useErrorMessage() {
  const { t } = useTranslation('account');

  return function getErrorMessage(error) {
    if (!error) {
      return null;
    }
    const waitTimeMs = (error.retryAfterSeconds ?? DEFAULT_RETRY_SECONDS) * 1000;
    const waitTime = formatDistanceStrict(0, waitTimeMs, { roundingMethod: 'ceil' });
    return t([`errors.${error.code}`, 'errors.unexpected'], { waitTime });
  };
}
