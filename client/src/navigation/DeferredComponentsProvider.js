import { useQuery } from '@tanstack/react-query';
import { LoadErrorView } from '../components/launch/LaunchErrorViews.js';
import { DeferredComponentsContext } from '../hooks/common/useDeferredComponents.js';
import { importDeferredComponents } from './importDeferredComponents.js';

/**
 * Loads `deferredComponents.js` once its children have rendered, so that an open tab needs no file
 * that a deployment may remove. Not `React.lazy`, which suspends at each component's first use even
 * if its module has loaded.
 */
export function DeferredComponentsProvider({ children }) {
  const query = useQuery({
    queryKey: ['deferredComponents'],
    queryFn: importDeferredComponents,
    retry: 1,
    staleTime: Infinity,
    structuralSharing: false,
  });
  if (query.isError) {
    return <LoadErrorView onRetry={query.refetch} />;
  }
  return <DeferredComponentsContext value={query.data}>{children}</DeferredComponentsContext>;
}
