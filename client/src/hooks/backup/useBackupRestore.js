import { BackupError, MAX_BACKUP_BYTES } from '@tallybag/common';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { restoreBackup } from '../../database/backup/restoreBackup.js';
import { useServices } from '../common/useServices.js';
import { useCountsFormatter } from './useRecordCounts.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

async function restoreFile(database, { byteCount, readText }) {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'backup_too_large',
      `byteCount must be at most ${MAX_BACKUP_BYTES}, received ${byteCount}`,
    );
  }
  return restoreBackup(database, await readText());
}

/** Picks a file and merges it into the database. `result` is null until a restore ends. */
export function useBackupRestore() {
  const { t } = useTranslation('backup');
  const { database, files } = useServices();
  const formatCounts = useCountsFormatter();
  const restore = useMutation({ mutationFn: (file) => restoreFile(database, file) });
  // Picking is not part of `isPending`: some browsers never report a cancelled picker.
  const picker = useMutation({
    mutationFn: () => files.pickFile(),
    onSuccess: (file) => file && restore.mutate(file),
  });

  function getResult() {
    const error = picker.error ?? restore.error;
    if (error) {
      const key = `restore.errors.${error instanceof BackupError ? error.code : 'unexpected'}`;
      const limitMegabytes = MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE;
      return {
        isError: true,
        title: t(`${key}.title`),
        message: t(`${key}.message`, { limitMegabytes }),
      };
    }
    if (!restore.data) {
      return null;
    }
    const counts = formatCounts(restore.data);
    return counts
      ? { title: t('restore.done'), message: t('restore.doneMessage', { counts }) }
      : { title: t('restore.unchanged'), message: t('restore.unchangedMessage') };
  }

  return { start: () => picker.mutate(), isPending: restore.isPending, result: getResult() };
}
