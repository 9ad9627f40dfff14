import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../common/useServices.js';
import { useOpenList } from '../lists/useOpenList.js';
import { startReminders } from './startReminders.js';

/** Schedules reminders, and opens the list of a tapped one. Navigation must be ready. */
export function useReminders() {
  const { t } = useTranslation('tasks');
  const { database, notifications, appState } = useServices();
  const openList = useOpenList();
  const channelName = t('reminders.channel');

  useEffect(() => {
    if (!notifications) {
      return undefined;
    }
    return startReminders({ database, notifications, appState }, { channelName });
  }, [appState, channelName, database, notifications]);

  useEffect(() => notifications?.subscribeToTaps(openList), [notifications, openList]);
}
