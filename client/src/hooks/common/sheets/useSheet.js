import { useCallback, useState } from 'react';

/** Holds a sheet's open state. `value` persists after `close`, for the closing animation. */
export function useSheet() {
  const [state, setState] = useState({ isOpen: false, value: null });
  const open = useCallback((value = null) => setState({ isOpen: true, value }), []);
  const close = useCallback(() => setState(({ value }) => ({ isOpen: false, value })), []);
  return { ...state, open, close };
}
