import { SETTING_DEFAULTS } from '../../constants/settings.js';
import { getSettings } from '../../database/core/settings.js';
import { seedDatabaseQuery } from '../common/useDatabaseQuery.js';
import { createSettingQuery } from '../common/useSetting.js';
import { LIST_SUMMARIES_QUERY } from '../lists/useLists.js';
import { createDueCountsQuery } from '../tasks/useDueBadge.js';

/** Reads what Home's first frame needs. That includes due badges, which can make a card taller. */
export async function preloadHomeQueries(queryClient, database) {
  const dueCountsQuery = createDueCountsQuery(Date.now());
  const [settings, listSummaries, dueCounts] = await Promise.all([
    getSettings(database),
    LIST_SUMMARIES_QUERY.read(database),
    dueCountsQuery.read(database),
  ]);
  const seedQuery = (query, data) => seedDatabaseQuery(queryClient, database, query, data);
  await Promise.all([
    seedQuery(LIST_SUMMARIES_QUERY, listSummaries),
    seedQuery(dueCountsQuery, dueCounts),
    ...Object.keys(SETTING_DEFAULTS).map((key) =>
      seedQuery(createSettingQuery(key), settings.get(key) ?? null),
    ),
  ]);
}
