import { LIMITS } from '@tallybag/common/core';
import { useTranslation } from 'react-i18next';
import { useLapseNotice } from '../../../hooks/account/useLapseNotice.js';
import { useProAccess } from '../../../hooks/account/useProAccess.js';
import { Button } from '../../common/controls/Button.js';
import { EmptyState } from '../../common/EmptyState.js';
import { Text } from '../../common/Text.js';

/** Renders nothing while the account's lists have yet to arrive, which `LapseNotice` reports. */
export function HomeEmptyState({ onCreateList }) {
  const { t } = useTranslation('lists');
  const { isPro } = useProAccess();
  const { kind } = useLapseNotice();
  if (['downloading', 'notDownloaded', 'tooLarge'].includes(kind)) {
    return null;
  }
  return (
    <EmptyState
      emojis={[null, '🥑', '🧳']}
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
    >
      <Button icon="add" label={t('home.createList')} onPress={onCreateList} />
      {!isPro && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('freeLimit.used', { listCount: 0, limit: LIMITS.freeListCount })}
        </Text>
      )}
    </EmptyState>
  );
}
