import { create } from 'zustand';

/** By route name, the action that the Paywall or SignIn screen resumes when it succeeds. */
export const useContinuationStore = create(() => ({ Paywall: null, SignIn: null }));

export function setContinuation(routeName, action = null) {
  useContinuationStore.setState({ [routeName]: action });
}
