import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/controls/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { LoadingState } from '../../components/common/LoadingState.js';
import { Screen } from '../../components/common/layout/Screen.js';
import { TabHeader } from '../../components/common/layout/ScreenHeader.js';
import { SpendingReport } from '../../components/spending/SpendingReport.js';
import { useSpending } from '../../hooks/spending/useSpending.js';

export function SpendingScreen({ navigation }) {
  const { t } = useTranslation('spending');
  const spending = useSpending();
  const header = <TabHeader title={t('title')} />;

  if (!spending) {
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    );
  }
  if (spending.currencies.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          emojis={['📊', '🧾', '🛒']}
          title={t('noHistoryTitle')}
          message={t('noHistoryMessage')}
        >
          <Button
            variant="tonal"
            label={t('lists:goToLists')}
            onPress={() => navigation.navigate('Lists')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <SpendingReport {...spending} />
    </Screen>
  );
}
