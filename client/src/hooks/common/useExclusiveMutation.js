import { useRef } from 'react';
import { useDatabaseMutation } from './useDatabaseMutation.js';

/**
 * A `useDatabaseMutation` whose `mutate` has no effect while a write is running. The second tap of a
 * double tap can arrive before the render in which `isPending` disables the button.
 */
export function useExclusiveMutation(write, options) {
  const isRunningRef = useRef(false);

  async function runWrite(database, variables) {
    try {
      return await write(database, variables);
    } finally {
      isRunningRef.current = false;
    }
  }
  const mutation = useDatabaseMutation(runWrite, options);

  function mutate(variables, mutateOptions) {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutation.mutate(variables, mutateOptions);
    }
  }

  return { ...mutation, mutate };
}
