import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';

export function AccountScreen() {
  return <Screen header={<ScreenHeader title="Account" />} />;
}
