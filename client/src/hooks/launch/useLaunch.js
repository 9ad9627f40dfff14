import { prepareCatalogIndex } from '@tallybag/common/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { FONT_ASSETS } from '../../constants/fonts.js';
import { getErrorCode } from '../../database/core/errors.js';
import { subscribeQueriesToDatabase } from '../common/useDatabaseQuery.js';
import { preloadHomeQueries } from './preloadHomeQueries.js';

const CATALOG_INDEX_DELAY_MS = 600;

async function prepareDatabase(services, queryClient) {
  const database = await services.openDatabase();
  subscribeQueriesToDatabase(queryClient, database);
  await preloadHomeQueries(queryClient, database);
  return database;
}

/** Resolves to `{ database }` or `{ errorCode }`. A font that fails falls back to the system's. */
async function prepareLaunch(services, queryClient) {
  const [result] = await Promise.allSettled([
    prepareDatabase(services, queryClient),
    services.systemUi.loadFonts(FONT_ASSETS),
  ]);
  return result.status === 'fulfilled'
    ? { database: result.value }
    : { errorCode: getErrorCode(result.reason) };
}

/**
 * Loads the fonts, the database and Home's lists while the splash screen is shown. The result is
 * state and not a query, whose synchronous render would run all effects before the first frame.
 */
export function useLaunch(services) {
  const queryClient = useQueryClient();
  const [result, setResult] = useState(null);
  const isSettled = result !== null;

  useEffect(() => {
    if (!isSettled) {
      prepareLaunch(services, queryClient).then(setResult);
      return undefined;
    }
    services.systemUi.hideSplashScreen();
    const timer = setTimeout(prepareCatalogIndex, CATALOG_INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSettled, queryClient, services]);

  return { ...result, isSettled, retryLaunch: () => setResult(null) };
}
