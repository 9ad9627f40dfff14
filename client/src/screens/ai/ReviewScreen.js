import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewForm } from '../../components/review/ReviewForm.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { LoadingState } from '../../components/common/LoadingState.js';
import { Screen } from '../../components/common/layout/Screen.js';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader.js';
import { useListSummaries } from '../../hooks/lists/useLists.js';
import { useReviewStore } from '../../store/useReviewStore.js';

export function ReviewScreen() {
  const { t } = useTranslation('ai');
  const lists = useListSummaries();
  // Read once: saving clears the store while this screen is still animating out.
  const [result] = useState(() => useReviewStore.getState().result);

  if (result && lists) {
    return <ReviewForm result={result} lists={lists} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('review.title')} />}>
      {result ? (
        <LoadingState />
      ) : (
        <EmptyState
          emojis={['📋', '✨']}
          title={t('review.emptyTitle')}
          message={t('review.emptyMessage')}
        />
      )}
    </Screen>
  );
}
