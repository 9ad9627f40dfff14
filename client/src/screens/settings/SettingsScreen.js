import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components/common/controls/Row.js';
import { Screen } from '../../components/common/layout/Screen.js';
import { TabHeader } from '../../components/common/layout/ScreenHeader.js';
import { SwitchRow } from '../../components/common/controls/SwitchRow.js';
import { AccountRows } from '../../components/account/AccountRows.js';
import { DeletedAccountNotice } from '../../components/account/DeletedAccountNotice.js';
import { LegalLinks } from '../../components/account/LegalLinks.js';
import { AppearanceCard } from '../../components/settings/AppearanceCard.js';
import { SubscriptionCard } from '../../components/account/SubscriptionCard.js';
import { RejectedChangesNotice } from '../../components/sync/RejectedChangesNotice.js';
import { useSetting } from '../../hooks/common/useSetting.js';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const [isKeepAwakeEnabled, setIsKeepAwakeEnabled] = useSetting('isKeepAwakeEnabled');

  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <DeletedAccountNotice />
      <SubscriptionCard />
      <AccountRows />
      <RejectedChangesNotice />
      <AppearanceCard />
      <RowGroup>
        <SwitchRow
          icon="sunny-outline"
          title={t('keepAwake')}
          value={isKeepAwakeEnabled}
          onValueChange={setIsKeepAwakeEnabled}
        />
        <Row
          icon="pricetags-outline"
          title={t('categories')}
          hasChevron
          onPress={() => navigation.navigate('Categories')}
        />
        <Row
          icon="download-outline"
          title={t('backup')}
          hasChevron
          onPress={() => navigation.navigate('Backup')}
        />
      </RowGroup>
      <LegalLinks />
    </Screen>
  );
}
