import { useTranslation } from 'react-i18next';
import { useDateLocale } from '../common/useDateLocale.js';
import { useServices } from '../common/useServices.js';

/** Returns an invitation's `link`, its `expiryDate` and the `message` that is sent to a guest. */
export function useInvitationText(list, { code, expiresAt }) {
  const { t } = useTranslation('sharing');
  const { apiUrl } = useServices();
  const locale = useDateLocale();
  // The backend serves the web app, so this link also works for a guest without the phone app.
  const link = new URL(`/join/${code}`, apiUrl).href;
  const date = new Date(expiresAt).toLocaleDateString(locale, { day: 'numeric', month: 'long' });
  const message = t('invite.message', { name: list.name, link, code, date });
  return { link, expiryDate: date, message };
}
