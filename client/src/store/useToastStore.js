import { create } from 'zustand';

export const TOAST_DURATION_MS = 5000;

export const useToastStore = create(() => ({ toast: null }));

/** Replaces the visible toast. `action` is an optional `{ label, onPress }`. */
export function showToast({ message, icon = 'checkmark-circle', action = null }) {
  useToastStore.setState({ toast: { message, icon, action, shownAt: Date.now() } });
}

export function showErrorToast(message) {
  showToast({ message, icon: 'alert-circle' });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
