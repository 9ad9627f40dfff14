import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLapseNotice } from '../../hooks/account/useLapseNotice.js';
import { NoticeCard } from '../common/layout/NoticeCard.js';

const APPEARANCES = {
  downloading: { emoji: '📚', tone: 'primary' },
  notDownloaded: { emoji: '⚠️', tone: 'warning' },
  tooLarge: { emoji: '⚠️', tone: 'warning' },
  downloaded: { emoji: '📚', tone: 'primary' },
  paused: { emoji: '⏰', tone: 'warning' },
};

/** Tells a user whose Pro has ended that sync is paused, and whether their lists have arrived. */
export function LapseNotice({ style }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { kind, listCount, retry, dismiss } = useLapseNotice();
  if (kind === null) {
    return null;
  }

  const renewAction = {
    label: t('subscription.lapsed.action'),
    onPress: () => navigation.navigate('Paywall'),
  };
  const renewalActions = [
    renewAction,
    { label: t('notices.dismiss'), variant: 'text', onPress: dismiss },
  ];
  const actionsByKind = {
    downloading: [{ label: t('lapse.downloading.action'), isLoading: true }],
    notDownloaded: [{ label: t('common:retry'), onPress: retry }],
    tooLarge: [renewAction],
    downloaded: renewalActions,
    paused: renewalActions,
  };
  return (
    <NoticeCard
      {...APPEARANCES[kind]}
      title={t(`lapse.${kind}.title`)}
      message={t(`lapse.${kind}.message`, { count: listCount })}
      actions={actionsByKind[kind]}
      style={style}
    />
  );
}
