export { BackupError, type BackupFailure } from './BackupError';
export { createBackup } from './createBackup';
export { exportRawData } from './exportRawData';
export { applyBackup, discardBackup, inspectBackup, type StagedBackup } from './restoreBackup';
export { countRecords, type BackupSummary, type RecordCounts } from './summary';
