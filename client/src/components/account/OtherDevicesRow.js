import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { Row } from '../common/controls/Row.js';

/** `signOut` is the result of `useOtherDevicesSignOut`. */
export function OtherDevicesRow({ signOut, onPress }) {
  const { t } = useTranslation('account');
  return (
    <Row
      icon="phone-portrait-outline"
      title={t('otherDevices.action')}
      subtitle={t('otherDevices.actionDetail')}
      trailing={signOut.isPending && <ActivityIndicator size={18} aria-hidden />}
      aria-busy={signOut.isPending}
      disabled={signOut.isPending}
      onPress={onPress}
    />
  );
}
