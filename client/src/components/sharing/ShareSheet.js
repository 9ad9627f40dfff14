import { useTranslation } from 'react-i18next';
import { addEmailBreaks } from '../../hooks/account/addEmailBreaks.js';
import { useListSharing } from '../../hooks/sharing/useListSharing.js';
import { useSharedList } from '../../hooks/sharing/useSharedList.js';
import { useListMembers } from '../../hooks/sharing/useListMembers.js';
import { useTextSharing } from '../../hooks/sharing/useTextSharing.js';
import { useIsOnline } from '../../hooks/common/useIsOnline.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { Chip } from '../common/controls/Chip.js';
import { ConfirmSheet } from '../common/layout/ConfirmSheet.js';
import { Notice } from '../common/Notice.js';
import { Row, RowList } from '../common/controls/Row.js';
import { Sheet, SheetTitle } from '../common/layout/Sheet.js';
import { ListTypeTile } from '../lists/ListTypeTile.js';
import { InviteSection } from './InviteSection.js';
import { LeaveListSheet } from './LeaveListSheet.js';
import { MemberList } from './MemberList.js';

export function ShareSheet({ list, items, isOpen, onClose }) {
  const { t } = useTranslation('sharing');
  const sharing = useListSharing(list, { isOpen, onClose });
  const isShared = useSharedList(list.id) !== undefined;
  const isOnline = useIsOnline();
  const { shareList } = useTextSharing();
  const listMembers = useListMembers(list.id);
  const removeSheet = useSheet();
  const leaveSheet = useSheet();
  const isOwner = list.role === 'owner';

  function openLeaveConfirmation() {
    sharing.closeSheet();
    leaveSheet.open();
  }

  const revokeButton = (
    <Chip
      label={t('invite.revoke')}
      aria-label={t('invite.revokeLabel')}
      color="error"
      background="errorContainer"
      disabled={sharing.isRevoking}
      onPress={sharing.revokeInvitations}
    />
  );

  return (
    <>
      <Sheet isOpen={sharing.isSheetOpen} onClose={sharing.closeSheet} label={t('title')}>
        <SheetTitle
          title={t('title')}
          subtitle={list.name}
          leading={<ListTypeTile type={list.type} emoji={list.emoji} />}
          closeLabel={t('common:done')}
          onClose={sharing.closeSheet}
        />
        {!isOnline && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            title={t('offline.title')}
            message={t('offline.share')}
          />
        )}
        {isOwner && <InviteSection list={list} sharing={sharing} />}
        {isShared && <MemberList list={list} sharing={sharing} onRemove={removeSheet.open} />}
        <RowList>
          {sharing.invitationCount > 0 && (
            <Row
              icon="mail-open-outline"
              title={t('invite.active', { count: sharing.invitationCount })}
              trailing={revokeButton}
            />
          )}
          <Row
            icon="chatbubble-outline"
            title={t('text.title')}
            subtitle={t('text.hint')}
            onPress={() => shareList(list, items, listMembers)}
          />
          {!isOwner && (
            <Row
              icon="exit-outline"
              title={t('leave.confirm')}
              color="error"
              onPress={openLeaveConfirmation}
            />
          )}
        </RowList>
      </Sheet>
      <ConfirmSheet
        isOpen={removeSheet.isOpen}
        onClose={removeSheet.close}
        onConfirm={() => sharing.removeMember(removeSheet.value)}
        emoji="🔒"
        title={t('members.removeTitle')}
        message={t('members.removeMessage', {
          email: addEmailBreaks(removeSheet.value?.email ?? ''),
        })}
        confirmLabel={t('members.removeConfirm')}
        isDestructive
      />
      <LeaveListSheet list={list} isOpen={leaveSheet.isOpen} onClose={leaveSheet.close} />
    </>
  );
}
