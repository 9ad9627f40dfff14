import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useAccessNotice } from '../../hooks/sharing/useAccessNotice.js';
import { Notice } from '../common/Notice.js';

/** Shows why the other members of a shared list do not receive changes. */
export function ListAccessNotice({ list }) {
  const { t } = useTranslation('sharing');
  const notice = useAccessNotice(list);
  if (!notice) {
    return null;
  }
  const { kind, resolve } = notice;
  return (
    <Notice
      role="status"
      tone="warning"
      icon="pause-circle"
      title={t(`access.${kind}.title`)}
      message={t(`access.${kind}.message`)}
      action={resolve && { label: t(`access.${kind}.action`), onPress: resolve }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.sm },
});
