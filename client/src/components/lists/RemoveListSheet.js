import { useTranslation } from 'react-i18next';
import { useDeleteList } from '../../hooks/lists/useListActions.js';
import { useSharedList } from '../../hooks/sharing/useSharedList.js';
import { ConfirmSheet } from '../common/layout/ConfirmSheet.js';
import { Notice } from '../common/Notice.js';
import { LeaveListSheet } from '../sharing/LeaveListSheet.js';

/** Confirms deleting a list, or leaving it when the user is a guest. `list` is a list summary. */
export function RemoveListSheet({ list, isOpen, onClose }) {
  const { t } = useTranslation('lists');
  const deleteList = useDeleteList();
  const sharedList = useSharedList(list.id);

  if (list.role === 'guest') {
    return <LeaveListSheet list={list} isOpen={isOpen} onClose={onClose} />;
  }
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      onConfirm={() => deleteList(list)}
      emoji="🗑️"
      title={t('delete.title', { name: list.name })}
      message={t('delete.message', { count: list.itemCount })}
      confirmLabel={t('delete.confirm')}
      isDestructive
    >
      {sharedList && (
        <Notice
          tone="warning"
          icon="people"
          title={t('sharing:deletion.title', { count: sharedList.memberCount - 1 })}
          message={t('sharing:deletion.message')}
        />
      )}
    </ConfirmSheet>
  );
}
