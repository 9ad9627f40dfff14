import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';
import { exportBackup } from '../../database/backup/exportBackup.js';
import { exportSpendingCsv } from '../../database/spending/exportSpendingCsv.js';
import { useLocale } from '../common/useLocale.js';
import { useServices } from '../common/useServices.js';

/** Saves the text of `createText(database)` to a dated file. `result` is null until it ends. */
function useFileExport({ baseName, format, createText, successTitle }) {
  const { t } = useTranslation('backup');
  const { database, files } = useServices();
  const { mutate, data, isError, isPending } = useMutation({
    async mutationFn() {
      const fileName = `${baseName}-${lightFormat(new Date(), 'yyyy-MM-dd')}.${format}`;
      const outcome = await files.saveFile({ fileName, format, text: await createText(database) });
      return { fileName, outcome };
    },
  });

  function getResult() {
    if (isError) {
      return { isError, title: t('saveFailed.title'), message: t('saveFailed.message') };
    }
    if (!data) {
      return null;
    }
    return {
      title: successTitle,
      message: t(`saved.${data.outcome}`, { fileName: data.fileName }),
    };
  }

  return { start: () => mutate(), isPending, result: getResult() };
}

export function useBackupExport() {
  const { t } = useTranslation('backup');
  return useFileExport({
    baseName: 'tallybag-backup',
    format: 'json',
    createText: exportBackup,
    successTitle: t('backup.done'),
  });
}

export function useSpendingExport() {
  const { t } = useTranslation('backup');
  const locale = useLocale();
  return useFileExport({
    baseName: 'tallybag-spending',
    format: 'csv',
    createText: (database) =>
      exportSpendingCsv(database, {
        headers: t('csv.headers', { returnObjects: true }),
        getCategoryLabel: (categoryId) => t(`categories:builtIn.${categoryId}`),
        getDifferenceLabel: ({ storeName }) =>
          [t('trips:difference'), storeName].filter(Boolean).join(' · '),
        locale,
      }),
    successTitle: t('csv.done'),
  });
}
