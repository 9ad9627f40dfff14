import { useTranslation } from 'react-i18next';
import { useRejectedRecords } from '../../hooks/sync/useSyncQueue.js';
import { Notice } from '../common/Notice.js';

const MAX_NAME_COUNT = 5;

/** Names the changes that the backend rejected, and why. They stay on this device. */
export function RejectedChangesNotice() {
  const { t } = useTranslation('sync');
  const records = useRejectedRecords();
  if (records.length === 0) {
    return null;
  }

  const names = [...new Set(records.map(({ name }) => name).filter(Boolean))];
  const shownNames =
    names.length > MAX_NAME_COUNT ? [...names.slice(0, MAX_NAME_COUNT), '…'] : names;
  const codes = [...new Set(records.map(({ code }) => code))];
  const sentences = codes.map((code) =>
    t([`rejected.reasons.${code}`, 'rejected.reasons.invalid_record']),
  );
  if (names.length > 0) {
    sentences.unshift(t('rejected.names', { names: shownNames.join(', ') }));
  }

  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      title={t('rejected.title', { count: records.length })}
      message={sentences.join(' ')}
    />
  );
}
