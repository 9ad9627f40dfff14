import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the services passed to `App`, with the opened `database`. */
export function useServices() {
  return useContext(ServicesContext);
}
