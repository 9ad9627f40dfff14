import { create } from 'zustand';
import { absorbSecondTap } from './useDoubleTapStore.js';

export const TOAST_DURATION_MS = 5000;

export const useToastStore = create(() => ({ toast: null }));

/**
 * Replaces the visible toast, and returns the new one. `action` is an optional `{ label, onPress }`.
 * At `expiresAt` it is hidden, or replaced by `nextToast` if that is given.
 */
export function showToast(options) {
  const toast = { icon: 'checkmark-circle', expiresAt: Date.now() + TOAST_DURATION_MS, ...options };
  if (toast.action) {
    absorbSecondTap();
  }
  useToastStore.setState({ toast });
  return toast;
}

export function showErrorToast(message) {
  showToast({ message, icon: 'alert-circle' });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}

/** Hides `toast`, a result of `showToast`, unless another has replaced it. */
export function dismissToast(toast) {
  if (useToastStore.getState().toast === toast) {
    hideToast();
  }
}

export function expireToast({ icon, nextToast }) {
  useToastStore.setState({ toast: nextToast ? { icon, ...nextToast } : null });
}
