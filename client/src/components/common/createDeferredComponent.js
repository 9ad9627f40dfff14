import { useDeferredComponents } from '../../hooks/common/useDeferredComponents.js';

/**
 * Returns a component that renders the export `name` of `deferredComponents.js` once it loads, and
 * the optional `Fallback` until then.
 */
export function createDeferredComponent(name, Fallback) {
  return function DeferredComponent(props) {
    const Component = useDeferredComponents()?.[name] ?? Fallback;
    return Component ? <Component {...props} /> : null;
  };
}
