import { useReminders } from '../../hooks/tasks/useReminders.js';

/** Draws nothing. It runs `useReminders` inside the navigation container. */
export function Reminders() {
  useReminders();
  return null;
}
