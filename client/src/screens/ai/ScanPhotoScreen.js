import { useTranslation } from 'react-i18next';
import { AiEntryLayout } from '../../components/ai/AiEntryLayout.js';
import { AiRequestButtons } from '../../components/ai/AiRequestButtons.js';
import { AiRequestNotice } from '../../components/ai/AiRequestNotice.js';
import { NewListTypeChips } from '../../components/ai/NewListTypeChips.js';
import { PhotoPreview } from '../../components/ai/PhotoPreview.js';
import { PhotoSourceButtons } from '../../components/ai/PhotoSourceButtons.js';
import { Button } from '../../components/common/controls/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Text } from '../../components/common/Text.js';
import { usePhotoScan } from '../../hooks/ai/usePhotoScan.js';

/** Sending the same photo again cannot change these outcomes. */
const PHOTO_FAILURE_CODES = ['nothing_recognised', 'unreadable_photo'];

export function ScanPhotoScreen() {
  const { t } = useTranslation('ai');
  const { request, permission, photoUri, takePhoto, pickPhotos, removePhoto, buildList } =
    usePhotoScan();

  if (permission.status === null) {
    return <AiEntryLayout title={t('scan.title')} />;
  }

  const needsPhoto = photoUri === null || PHOTO_FAILURE_CODES.includes(request.failureCode);
  const footer = needsPhoto ? (
    <PhotoSourceButtons
      permission={permission}
      isDisabled={!request.isOnline}
      onTakePhoto={takePhoto}
      onPickPhoto={pickPhotos}
    />
  ) : (
    <AiRequestButtons request={request} onSubmit={buildList}>
      <Button label={t('scan.replace')} variant="text" onPress={removePhoto} />
    </AiRequestButtons>
  );

  return (
    <AiEntryLayout title={t('scan.title')} footer={footer}>
      <NewListTypeChips request={request} />
      <AiRequestNotice request={request} />
      {photoUri ? (
        <PhotoPreview uri={photoUri} isReadable={request.failureCode !== 'unreadable_photo'} />
      ) : (
        <CameraIntroduction permissionStatus={permission.status} />
      )}
    </AiEntryLayout>
  );
}

function CameraIntroduction({ permissionStatus }) {
  const { t } = useTranslation('ai');
  const isDenied = permissionStatus === 'denied';
  return (
    <EmptyState
      emojis={['📷', '📝', isDenied ? '🖼️' : '✨']}
      title={t(isDenied ? 'scan.deniedTitle' : 'scan.introTitle')}
      message={t(isDenied ? 'scan.deniedMessage' : 'scan.introMessage')}
    >
      {permissionStatus === 'undetermined' && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('scan.permissionHint')}
        </Text>
      )}
    </EmptyState>
  );
}
