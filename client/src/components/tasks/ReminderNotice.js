import { isOverdue } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useServices } from '../../hooks/common/useServices.js';
import { useSetting } from '../../hooks/common/useSetting.js';
import { useMinute } from '../../hooks/common/useToday.js';
import { requestReminderPermission } from '../../hooks/tasks/startReminders.js';
import { useReminderStore } from '../../store/useReminderStore.js';
import { NoticeCard } from '../common/layout/NoticeCard.js';

/** Explains that the times of `items` give no notification, until the user dismisses it. */
export function ReminderNotice({ items }) {
  const { t } = useTranslation('tasks', { keyPrefix: 'reminders' });
  const services = useServices();
  const now = useMinute();
  const { isAllowed, canAskAgain } = useReminderStore();
  const [isDismissed, setIsDismissed] = useSetting('isReminderNoticeDismissed');
  const isAwaited = (item) => item.dueTime && !item.checked && !isOverdue(item, now);

  if (isAllowed !== false || isDismissed || !items.some(isAwaited)) {
    return null;
  }
  const allowAction = canAskAgain
    ? { label: t('allow'), onPress: () => requestReminderPermission(services) }
    : { label: t('openSettings'), onPress: services.notifications.openSettings };
  return (
    <NoticeCard
      emoji="⏰"
      title={t('offTitle')}
      message={t('offMessage')}
      actions={[
        allowAction,
        { label: t('dismiss'), variant: 'text', onPress: () => setIsDismissed(true) },
      ]}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.md },
});
