export { BackupError } from './BackupError.js';
export { flatMapBatches } from './batches.js';
export {
  BACKUP_VERSION,
  createBackupHeader,
  createBackupRecordConverter,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
} from './backupFormat.js';
export { deriveRecordId } from './deriveRecordId.js';
export { formatSpendingCsv } from './formatSpendingCsv.js';
