import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { isPhotoRefused } from '../../hooks/receipts/useReceiptScan.js';
import { absorbSecondTap } from '../../store/useDoubleTapStore.js';
import { PhotoPreview } from '../ai/PhotoPreview.js';
import { Badge } from '../common/Badge.js';
import { IconButton } from '../common/controls/IconButton.js';

function describeStatus(photo, isReading, t) {
  if (photo.part === null) {
    const label = t(isReading ? 'scan.status.reading' : 'scan.status.unread');
    return { label, color: 'ai', background: 'aiContainer' };
  }
  if (isPhotoRefused(photo)) {
    const label = t(`scan.status.${photo.part.problem}`);
    return { label, color: 'warning', background: 'warningContainer' };
  }
  const label = t('lines', { count: photo.part.lines.length });
  return { label, icon: 'checkmark', color: 'primary', background: 'primaryContainer' };
}

/** The `photos` of `useReceiptScan`, two to a row, each with what was read from it. */
export function ReceiptPhotos({ photos, isReading, onRemove }) {
  const { t } = useTranslation('receipts');

  function removePhoto(uri) {
    // The next photo's button moves under the finger.
    absorbSecondTap();
    onRemove(uri);
  }

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.uri} style={styles.photo}>
          <PhotoPreview
            uri={photo.uri}
            label={t('scan.photo', { number: index + 1 })}
            isReadable={photo.part?.problem !== 'unreadable_photo'}
          />
          <Badge {...describeStatus(photo, isReading, t)} style={styles.status} />
          <View style={styles.remove}>
            <IconButton
              icon="trash-outline"
              label={t('scan.remove', { number: index + 1 })}
              background="surfaceVariant"
              onPress={() => removePhoto(photo.uri)}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: SPACING.sm,
  },
  photo: { flexGrow: 1, flexBasis: '40%', gap: SPACING.sm },
  status: { alignSelf: 'center' },
  remove: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
