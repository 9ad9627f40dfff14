import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { AiRequestButtons } from '../ai/AiRequestButtons.js';
import { PhotoSourceButtons } from '../ai/PhotoSourceButtons.js';
import { Button } from '../common/controls/Button.js';

/** The actions for the state of `scan`, from `useReceiptScan`. Photos can be taken offline. */
export function ReceiptScanButtons({ scan }) {
  const { t } = useTranslation('receipts');
  const { request, permission, photos, problem, takePhoto, pickPhotos, readPhotos } = scan;
  const sourceProps = { permission, onTakePhoto: takePhoto, onPickPhoto: pickPhotos };

  if (request.isPending) {
    return <AiRequestButtons request={request} />;
  }
  if (problem === 'no_total') {
    return (
      <>
        <PhotoSourceButtons {...sourceProps} takeLabel={t('scan.takeNext')} />
        <Button
          label={t('scan.skipTotal')}
          variant="text"
          isDisabled={!request.isOnline}
          onPress={readPhotos}
        />
      </>
    );
  }
  if (photos.length === 0 || problem !== null) {
    return <PhotoSourceButtons {...sourceProps} />;
  }
  return (
    <AiRequestButtons request={request} submitLabel={t('scan.submit')} onSubmit={readPhotos}>
      <View style={styles.sources}>
        {permission.status !== 'denied' && (
          <Button icon="camera-outline" label={t('scan.add')} variant="text" onPress={takePhoto} />
        )}
        <Button
          icon="images-outline"
          label={t('scan.library')}
          variant="text"
          onPress={pickPhotos}
        />
      </View>
    </AiRequestButtons>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xs },
});
