import { useContext, useMemo } from 'react';
import { I18nContext } from 'react-i18next';

/**
 * Returns `t` for text that is not rendered but worded at an event, such as a toast's. That needs
 * no subscription to the language, which with its copy of i18next makes `useTranslation` slow to mount.
 */
export function useEventTranslation(namespace) {
  const { i18n } = useContext(I18nContext);
  return useMemo(() => i18n.getFixedT(null, namespace), [i18n, namespace]);
}
