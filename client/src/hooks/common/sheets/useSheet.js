import { useCallback, useMemo, useState } from 'react';

/**
 * Holds a sheet's open state, which keeps its identity until it changes. `value` persists after
 * `close`, for the closing animation. `hasOpened` is false until the first `open`.
 */
export function useSheet() {
  const [state, setState] = useState({ isOpen: false, hasOpened: false, value: null });
  const open = useCallback(
    (value = null) => setState({ isOpen: true, hasOpened: true, value }),
    [],
  );
  const close = useCallback(() => setState((current) => ({ ...current, isOpen: false })), []);
  return useMemo(() => ({ ...state, open, close }), [close, open, state]);
}
