import { useTranslation } from 'react-i18next';
import { FileTaskCard } from '../../components/backup/FileTaskCard.js';
import { Screen } from '../../components/common/layout/Screen.js';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader.js';
import { useBackupRestore } from '../../hooks/backup/useBackupRestore.js';
import { useBackupExport, useSpendingExport } from '../../hooks/backup/useFileExports.js';
import { useCountsFormatter, useRecordCounts } from '../../hooks/backup/useRecordCounts.js';

export function BackupScreen() {
  const { t } = useTranslation('backup');
  const counts = useRecordCounts();
  const formatCounts = useCountsFormatter();
  const backupExport = useBackupExport();
  const backupRestore = useBackupRestore();
  const spendingExport = useSpendingExport();
  const header = <ScreenHeader title={t('title')} />;

  if (!counts) {
    return <Screen header={header} />;
  }

  const contents = formatCounts(counts);
  const hasPurchases = counts.purchaseCount > 0;
  return (
    <Screen header={header}>
      <FileTaskCard
        name="backup"
        emoji="💾"
        tileColor="primaryContainer"
        description={contents || t('backup.empty')}
        task={backupExport}
        buttonVariant="primary"
        isDisabled={!contents}
      />
      <FileTaskCard
        name="restore"
        emoji="📁"
        tileColor="warningContainer"
        description={t('restore.hint')}
        task={backupRestore}
      />
      <FileTaskCard
        name="csv"
        emoji="📊"
        tileColor="aiContainer"
        description={t(hasPurchases ? 'csv.hint' : 'csv.empty')}
        task={spendingExport}
        isDisabled={!hasPurchases}
      />
    </Screen>
  );
}
