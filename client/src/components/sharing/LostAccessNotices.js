import { useTranslation } from 'react-i18next';
import { useLostListActions } from '../../hooks/sharing/useLostListActions.js';
import { useLostLists } from '../../hooks/sharing/useLostLists.js';
import { useSharedList } from '../../hooks/sharing/useSharedList.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { createDeferredComponent } from '../common/createDeferredComponent.js';
import { NoticeCard } from '../common/layout/NoticeCard.js';

const ConfirmSheet = createDeferredComponent('ConfirmSheet');

/** One card for each joined list that was lost, and each own one deleted with unsent changes. */
export function LostAccessNotices({ style }) {
  const lostLists = useLostLists();
  return lostLists.map((lostList) => (
    <LostAccessCard key={lostList.id} lostList={lostList} style={style} />
  ));
}

function LostAccessCard({ lostList, style }) {
  const { t } = useTranslation('sharing');
  const { id, listId, name, reason, unsyncedCount } = lostList;
  const { isCopying, keepCopy, discardList } = useLostListActions(id);
  const discardSheet = useSheet();
  // After joining again, the card remains only for the changes that it holds.
  const hasRejoined = useSharedList(listId)?.role === 'guest';
  const hasUnsyncedChanges = unsyncedCount > 0;

  return (
    <>
      <NoticeCard
        emoji={reason === 'deleted_elsewhere' ? '🗑️' : '🔒'}
        title={t(hasRejoined ? 'lost.rejoinedTitle' : 'lost.title', { name, context: reason })}
        message={t(hasRejoined ? 'lost.rejoinedMessage' : `lost.reasons.${reason}`)}
        warning={hasUnsyncedChanges && t('lost.unsynced', { count: unsyncedCount })}
        actions={[
          { label: t('lost.keep'), isLoading: isCopying, onPress: keepCopy },
          {
            label: t('lost.dismiss'),
            variant: 'dangerText',
            onPress: hasUnsyncedChanges ? () => discardSheet.open() : discardList,
          },
        ]}
        style={style}
      />
      <ConfirmSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        onConfirm={discardList}
        emoji="🗑️"
        title={t('lost.discardTitle', { name })}
        message={t('lost.discardMessage', { count: unsyncedCount })}
        confirmLabel={t('lost.dismiss')}
        isDestructive
      />
    </>
  );
}
