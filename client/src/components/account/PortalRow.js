import { useTranslation } from 'react-i18next';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/controls/Row.js';

/** The link to the operator's billing portal, where a subscription is changed or cancelled. */
export function PortalRow({ onPress }) {
  const { t } = useTranslation('account');
  return (
    <Row
      role="link"
      icon="card-outline"
      title={t('account.manage')}
      subtitle={t('account.manageDetail')}
      trailing={<Icon name="open-outline" size={18} />}
      onPress={onPress}
    />
  );
}
