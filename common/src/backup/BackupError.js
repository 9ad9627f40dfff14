/** `code` is damaged_backup, foreign_backup, newer_backup or backup_too_large. */
export class BackupError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
  }
}
