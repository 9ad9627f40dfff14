import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';

export function ScanPhotoScreen() {
  return <Screen header={<ScreenHeader title="ScanPhoto" />} />;
}
