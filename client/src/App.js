import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionProvider } from './components/account/SessionProvider.js';
import { DoubleTapGuard } from './components/common/controls/DoubleTapGuard.js';
import { AppThemeProvider } from './components/launch/AppThemeProvider.js';
import { ErrorBoundary } from './components/launch/ErrorBoundary.js';
import { DatabaseErrorView } from './components/launch/LaunchErrorViews.js';
import { SystemBackground } from './components/launch/SystemBackground.js';
import { useLaunch } from './hooks/launch/useLaunch.js';
import { ServicesContext, useServices } from './hooks/common/useServices.js';
import { useSetting } from './hooks/common/useSetting.js';
import { i18n } from './locales/i18n.js';
import { DeferredComponentsProvider } from './navigation/DeferredComponentsProvider.js';
import { RootNavigator } from './navigation/RootNavigator.js';

// With the default timer, a tap that changes both a query and a state renders twice.
notifyManager.setScheduler(queueMicrotask);

// SQLite works offline, and screens show their own offline state, so nothing waits for a network.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
  mutations: { networkMode: 'always' },
};

/** `services` is the app's whole access to the device and the backend: see `createServices`. */
export function App({ services }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  const { PlatformProviders } = services;
  return (
    <PlatformProviders>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <LaunchGate services={services} />
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </PlatformProviders>
  );
}

function LaunchGate({ services }) {
  const { isSettled, database, errorCode, retryLaunch } = useLaunch(services);
  const openedServices = useMemo(() => ({ ...services, database }), [services, database]);

  if (!isSettled) {
    return null;
  }
  return (
    <ServicesContext value={openedServices}>
      <DeferredComponentsProvider>
        {database ? (
          <ErrorBoundary>
            <ThemedApp />
          </ErrorBoundary>
        ) : (
          <DatabaseErrorView errorCode={errorCode} onRetry={retryLaunch} />
        )}
      </DeferredComponentsProvider>
    </ServicesContext>
  );
}

function ThemedApp() {
  const [appearance] = useSetting('appearance');
  const { systemUi } = useServices();
  useEffect(() => {
    systemUi.setAppearance(appearance);
  }, [systemUi, appearance]);

  return (
    <AppThemeProvider appearance={appearance}>
      <SystemBackground />
      <SessionProvider>
        <DoubleTapGuard>
          <RootNavigator />
        </DoubleTapGuard>
      </SessionProvider>
    </AppThemeProvider>
  );
}
