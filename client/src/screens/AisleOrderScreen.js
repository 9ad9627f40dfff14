import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';

export function AisleOrderScreen() {
  return <Screen header={<ScreenHeader title="AisleOrder" />} />;
}
