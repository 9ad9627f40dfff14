import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';

export function SignInScreen() {
  return <Screen header={<ScreenHeader title="SignIn" />} />;
}
