import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { DeletedAccountNotice } from '../../account/DeletedAccountNotice.js';
import { LapseNotice } from '../../account/LapseNotice.js';
import { DepartureNotices } from '../../sharing/DepartureNotices.js';
import { LostAccessNotices } from '../../sharing/LostAccessNotices.js';

/** What has happened to the account and its shared lists. */
export function HomeNotices() {
  return (
    <>
      <DeletedAccountNotice style={styles.notice} />
      <LapseNotice style={styles.notice} />
      <LostAccessNotices style={styles.notice} />
      <DepartureNotices style={styles.notice} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
});
