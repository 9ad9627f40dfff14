import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/controls/Button.js';
import { SegmentedControl } from '../../components/common/controls/SegmentedControl.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { LoadingCover } from '../../components/common/LoadingCover.js';
import { LoadingState } from '../../components/common/LoadingState.js';
import { Screen } from '../../components/common/layout/Screen.js';
import { TabHeader } from '../../components/common/layout/ScreenHeader.js';
import { SpendingReport } from '../../components/spending/SpendingReport.js';
import { useSpending } from '../../hooks/spending/useSpending.js';

export function SpendingScreen({ navigation }) {
  return <SpendingContent navigation={navigation} {...useSpending()} />;
}

/** Memoized, because `useSpending` renders at each change of focus. */
const SpendingContent = memo(function SpendingContent({
  navigation,
  report,
  isOutdated,
  actions,
  isOwnOnly,
  hasBuyerChoice,
  setIsOwnOnly,
}) {
  const { t } = useTranslation('spending');
  const header = (
    <TabHeader title={t('title')}>
      {hasBuyerChoice && (
        <SegmentedControl
          label={t('buyers.label')}
          options={[
            { value: false, label: t('buyers.everyone') },
            { value: true, label: t('buyers.me') },
          ]}
          value={isOwnOnly}
          onChange={setIsOwnOnly}
          isCompact
        />
      )}
    </TabHeader>
  );

  if (report === undefined || (report === null && isOutdated)) {
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    );
  }
  if (report === null) {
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
      <LoadingCover isLoading={isOutdated}>
        <SpendingReport report={report} actions={actions} />
      </LoadingCover>
    </Screen>
  );
});
