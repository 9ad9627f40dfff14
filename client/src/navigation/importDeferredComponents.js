/** A module of its own, because Jest runs no `import()` and so replaces it. */
export function importDeferredComponents() {
  return import('./deferredComponents.js');
}
