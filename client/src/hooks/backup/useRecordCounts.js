import { useTranslation } from 'react-i18next';
import { countRecords } from '../../database/backup/countRecords.js';
import { RECORD_TABLES } from '../../database/core/recordTables.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

/** Returns the result of `countRecords`, or undefined while loading. */
export function useRecordCounts() {
  return useDatabaseQuery({
    queryKey: ['recordCounts'],
    tables: [...Object.values(RECORD_TABLES), 'lost_lists'],
    read: countRecords,
  }).data;
}

/** Returns a function that formats record counts as "2 lists · 9 items", or '' if all are zero. */
export function useCountsFormatter() {
  const { t } = useTranslation('backup');
  return (counts) =>
    Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([key, count]) => t(`counts.${key}`, { count }))
      .join(' · ');
}
