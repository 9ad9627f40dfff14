import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { addEmailBreaks } from '../../hooks/account/addEmailBreaks.js';
import { useLocalOnlySummary } from '../../hooks/account/useAccountActions.js';
import { useSetting } from '../../hooks/common/useSetting.js';
import { NoticeCard } from '../common/layout/NoticeCard.js';

function DeletedAccountCard({ email, onDismiss, style }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const hasData = useLocalOnlySummary()?.hasData;
  return (
    <NoticeCard
      emoji="🔑"
      title={t('deleted.title')}
      message={t('deleted.message', { email: addEmailBreaks(email) })}
      warning={hasData && t('deleted.lastCopy')}
      actions={[
        hasData && { label: t('deleted.backUp'), onPress: () => navigation.navigate('Backup') },
        { label: t('notices.dismiss'), variant: 'text', onPress: onDismiss },
      ]}
      style={style}
    />
  );
}

/** Shown from when the device learns that its account was deleted until it is dismissed. */
export function DeletedAccountNotice({ style }) {
  const [email, setEmail] = useSetting('deletedAccountEmail');
  if (email === null) {
    return null;
  }
  return <DeletedAccountCard email={email} onDismiss={() => setEmail(null)} style={style} />;
}
