// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import account from './en/account.json';
import ai from './en/ai.json';
import backup from './en/backup.json';
import calculator from './en/calculator.json';
import categories from './en/categories.json';
import common from './en/common.json';
import history from './en/history.json';
import items from './en/items.json';
import lists from './en/lists.json';
import reuse from './en/reuse.json';
import settings from './en/settings.json';
import sharing from './en/sharing.json';
import sync from './en/sync.json';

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
      history,
      items,
      lists,
      reuse,
      settings,
      sharing,
      sync,
    },
  },
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
  initAsync: false,
});
