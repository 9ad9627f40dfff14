import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';

export function TemplatesScreen() {
  return <Screen header={<ScreenHeader title="Templates" />} />;
}
