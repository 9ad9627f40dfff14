import { startTransition, Suspense, use, useEffect, useLayoutEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

const PENDING_PROMISE = new Promise(() => {});

function Suspender() {
  return use(PENDING_PROMISE);
}

function MountListener({ onMount }) {
  useLayoutEffect(() => onMount(), [onMount]);
  return null;
}

/**
 * Renders `children` once, after `isEnabled` has been true for `delayMs`, and discards the result.
 * That initializes their modules, styles and formatters before a user waits for them.
 * The render is a transition, which yields to input. It ends suspended, so React mounts no view of
 * `children` and runs none of their effects. An error is left for their real render to report.
 */
export function Prerender({ delayMs, isEnabled = true, onFinish, children }) {
  const [status, setStatus] = useState('waiting');

  useEffect(() => {
    if (!isEnabled || status !== 'waiting') {
      return undefined;
    }
    const timer = setTimeout(() => startTransition(() => setStatus('rendering')), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, isEnabled, status]);

  function finishRender() {
    setStatus('finished');
    onFinish?.();
  }

  if (status !== 'rendering') {
    return null;
  }
  return (
    <Suspense fallback={<MountListener onMount={finishRender} />}>
      <ErrorBoundary fallback={null}>{children}</ErrorBoundary>
      <Suspender />
    </Suspense>
  );
}
