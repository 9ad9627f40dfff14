import { prepareCatalogIndex } from '@tallybag/common';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { FONT_ASSETS } from '../../constants/fonts.js';
import { getErrorCode } from '../../database/core/errors.js';
import { subscribeQueriesToDatabase } from '../common/useDatabaseQuery.js';
import { preloadSettings } from '../common/useSetting.js';
import { preloadListSummaries } from '../lists/useLists.js';
import { preloadDueCounts } from '../tasks/useDueBadge.js';

const CATALOG_INDEX_DELAY_MS = 600;

async function prepareDatabase(services, queryClient) {
  const database = await services.openDatabase();
  subscribeQueriesToDatabase(queryClient, database);
  await preloadSettings(queryClient, database);
  await preloadListSummaries(queryClient, database);
  await preloadDueCounts(queryClient, database);
  return database;
}

/** Loads the fonts, the database and Home's lists while the splash screen is shown. */
export function useLaunch(services) {
  const { systemUi } = services;
  const queryClient = useQueryClient();
  const launchOptions = { staleTime: Infinity, gcTime: Infinity, structuralSharing: false };
  const fontQuery = useQuery({
    ...launchOptions,
    queryKey: ['fonts'],
    queryFn: () => systemUi.loadFonts(FONT_ASSETS).then(() => true),
  });
  const databaseQuery = useQuery({
    ...launchOptions,
    queryKey: ['database'],
    queryFn: () => prepareDatabase(services, queryClient),
  });
  // A font that fails to load falls back to the system font; it does not block the app.
  const isSettled = fontQuery.isFetched && !databaseQuery.isPending;

  useEffect(() => {
    if (!isSettled) {
      return undefined;
    }
    systemUi.hideSplashScreen();
    const timer = setTimeout(prepareCatalogIndex, CATALOG_INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSettled, systemUi]);

  return {
    isSettled,
    database: databaseQuery.data,
    errorCode: databaseQuery.error && getErrorCode(databaseQuery.error),
    retryLaunch: databaseQuery.refetch,
  };
}
