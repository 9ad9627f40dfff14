import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';

export function BackupScreen() {
  return <Screen header={<ScreenHeader title="Backup" />} />;
}
