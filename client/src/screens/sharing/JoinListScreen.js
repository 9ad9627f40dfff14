import { JoinForm } from '../../components/sharing/JoinForm.js';

export function JoinListScreen({ route }) {
  const code = route.params?.code ?? '';
  // A second link can arrive while the screen is open; the key restarts the form with its code.
  return <JoinForm key={code} initialCode={code} />;
}
