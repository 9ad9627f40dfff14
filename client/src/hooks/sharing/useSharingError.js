import { LIMITS } from '@tallybag/common/core';
import { useTranslation } from 'react-i18next';

/** Returns a function that converts a failed sharing request to `{ title, message }`. */
export function useSharingError() {
  const { t } = useTranslation('sharing');

  return function describeError(error) {
    const code = error.status === null ? 'unreachable' : error.code;
    const translateField = (field) =>
      t([`errors.${code}.${field}`, `errors.unexpected.${field}`], { limit: LIMITS.guestCount });
    return { title: translateField('title'), message: translateField('message') };
  };
}
