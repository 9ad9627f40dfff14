import { useTranslation } from 'react-i18next';
import { addEmailBreaks } from '../../hooks/account/addEmailBreaks.js';
import { useDepartureDismissal, useDepartures } from '../../hooks/sharing/useDepartures.js';
import { useList } from '../../hooks/lists/useLists.js';
import { NoticeCard } from '../common/layout/NoticeCard.js';

function DepartureCard({ departure: { listId, emails }, style }) {
  const { t } = useTranslation('sharing');
  const list = useList(listId);
  const dismissal = useDepartureDismissal(listId);
  if (!list) {
    return null;
  }
  return (
    <NoticeCard
      emoji="🏃"
      tone="primary"
      title={t('departure.title', { count: emails.length, name: list.name })}
      message={t('departure.message', {
        count: emails.length,
        emails: emails.map(addEmailBreaks).join(', '),
      })}
      actions={[
        {
          label: t('account:notices.dismiss'),
          isLoading: dismissal.isPending,
          onPress: () => dismissal.mutate(),
        },
      ]}
      style={style}
    />
  );
}

/** One card for each of the user's lists that a member has left. */
export function DepartureNotices({ style }) {
  return useDepartures().map((departure) => (
    <DepartureCard key={departure.listId} departure={departure} style={style} />
  ));
}
