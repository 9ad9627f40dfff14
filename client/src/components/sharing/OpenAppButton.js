import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/common/useServices.js';
import { Button } from '../common/controls/Button.js';

/** In a browser, opens an invitation in the phone app. */
export function OpenAppButton({ invitationCode }) {
  const { t } = useTranslation('sharing');
  const { linking } = useServices();
  return (
    <Button
      label={t('join.openApp')}
      variant="text"
      onPress={() => linking.openAppLink(`tallybag://join/${invitationCode}`)}
    />
  );
}
