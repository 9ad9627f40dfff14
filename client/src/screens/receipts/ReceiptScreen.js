import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Screen } from '../../components/common/layout/Screen.js';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader.js';
import { ReceiptReview } from '../../components/receipts/ReceiptReview.js';
import { useReceiptStore } from '../../store/useReceiptStore.js';

export function ReceiptScreen() {
  const { t } = useTranslation('receipts');
  const [draft] = useState(() => useReceiptStore.getState().draft);
  if (draft) {
    return <ReceiptReview initialDraft={draft} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('review.title')} />}>
      <EmptyState
        emojis={['🧾']}
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage')}
      />
    </Screen>
  );
}
