import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/account/useAccount.js';
import { LoadingState } from '../common/LoadingState.js';
import { Notice } from '../common/Notice.js';
import { RowList } from '../common/controls/Row.js';
import { SectionHeading } from '../common/layout/SectionHeading.js';
import { MemberRow } from './MemberRow.js';

/** The people on a shared list. `sharing` is the result of `useListSharing`. */
export function MemberList({ list, sharing, onRemove }) {
  const { t } = useTranslation('sharing');
  const { account } = useAccount();

  if (!account) {
    return (
      <Notice
        icon="people"
        title={t('members.signedOut')}
        action={{ label: t('access.signedOut.action'), onPress: sharing.retryMembers }}
      />
    );
  }
  if (sharing.isLoadingMembers) {
    return <LoadingState />;
  }
  if (sharing.hasMembersError) {
    return (
      <Notice
        role="alert"
        tone="error"
        icon="alert-circle"
        title={t('members.loadFailed')}
        action={{ label: t('common:retry'), onPress: sharing.retryMembers }}
      />
    );
  }
  if (sharing.members.length === 0) {
    return null;
  }

  const isRemovable = (member) => list.role === 'owner' && member.role === 'guest';
  return (
    <View>
      <SectionHeading title={t('members.title')} style={styles.heading} />
      <RowList>
        {sharing.members.map((member) => (
          <MemberRow
            key={member.accountId}
            member={member}
            isSelf={member.accountId === account?.id}
            isRemoving={member.accountId === sharing.pendingRemovalId}
            onRemove={isRemovable(member) ? () => onRemove(member) : null}
          />
        ))}
      </RowList>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 0 },
});
