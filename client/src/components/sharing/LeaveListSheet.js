import { useTranslation } from 'react-i18next';
import { useLeaveList } from '../../hooks/sharing/useLeaveList.js';
import { ConfirmSheet } from '../common/layout/ConfirmSheet.js';

export function LeaveListSheet({ list, isOpen, onClose }) {
  const { t } = useTranslation('sharing');
  const leaveList = useLeaveList();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      onConfirm={() => leaveList(list)}
      emoji="🔗"
      title={t('leave.title', { name: list.name })}
      message={t('leave.message')}
      confirmLabel={t('leave.confirm')}
      isDestructive
    />
  );
}
