import { useDeferredComponents } from '../../hooks/launch/useDeferredComponents.js';

/** Returns a component that renders the export `name` of `deferredComponents.js` once it loads. */
export function createDeferredComponent(name) {
  return function DeferredComponent(props) {
    const Component = useDeferredComponents()?.[name];
    return Component ? <Component {...props} /> : null;
  };
}
