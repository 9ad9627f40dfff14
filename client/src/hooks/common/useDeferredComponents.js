import { createContext, useContext } from 'react';

export const DeferredComponentsContext = createContext(undefined);

/** Returns the exports of `deferredComponents.js`, or undefined while they load. */
export function useDeferredComponents() {
  return useContext(DeferredComponentsContext);
}
