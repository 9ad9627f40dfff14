import { createInstance } from 'i18next';
import account from './en/account.json';
import ai from './en/ai.json';
import backup from './en/backup.json';
import calculator from './en/calculator.json';
import categories from './en/categories.json';
import common from './en/common.json';
import items from './en/items.json';
import launch from './en/launch.json';
import lists from './en/lists.json';
import receipts from './en/receipts.json';
import restock from './en/restock.json';
import sections from './en/sections.json';
import settings from './en/settings.json';
import sharing from './en/sharing.json';
import spending from './en/spending.json';
import stores from './en/stores.json';
import sync from './en/sync.json';
import tasks from './en/tasks.json';
import templates from './en/templates.json';
import trips from './en/trips.json';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  defaultNS: 'common',
  resources: {
    en: {
      account,
      ai,
      backup,
      calculator,
      categories,
      common,
      items,
      launch,
      lists,
      receipts,
      restock,
      sections,
      settings,
      sharing,
      spending,
      stores,
      sync,
      tasks,
      templates,
      trips,
    },
  },
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
  initAsync: false,
});
