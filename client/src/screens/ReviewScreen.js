import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';

export function ReviewScreen() {
  return <Screen header={<ScreenHeader title="Review" />} />;
}
