import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../store/useToastStore.js';
import { useServices } from '../common/useServices.js';
import { useAiRequest } from './useAiRequest.js';
import { usePermission } from './usePermission.js';

function throwUnreadablePhoto(cause) {
  throw Object.assign(new Error('photo cannot be decoded', { cause }), {
    code: 'unreadable_photo',
  });
}

export function usePhotoScan() {
  const { t } = useTranslation('ai');
  const { apiClient, camera } = useServices();
  const request = useAiRequest('scan');
  const permission = usePermission(camera);
  const [photoUri, setPhotoUri] = useState(null);

  useEffect(() => {
    // Without a pending photo the screen is as usable as before, so a failure needs no message.
    camera.getPendingPhoto().then(
      (uri) => setPhotoUri((currentUri) => currentUri ?? uri),
      () => {},
    );
  }, [camera]);

  function submitPhoto(uri) {
    request.submit({
      async fetchEntries(options) {
        const jpegBuffer = await camera.encodePhoto(uri).catch(throwUnreadablePhoto);
        return apiClient.ai.parsePhoto(jpegBuffer, options);
      },
    });
  }

  async function scanPhoto(selectPhoto, failureMessage) {
    const uri = await selectPhoto().catch(() => showErrorToast(failureMessage));
    if (uri) {
      request.reset();
      setPhotoUri(uri);
      submitPhoto(uri);
    }
  }

  async function takePhoto() {
    if (permission.status === 'granted' || (await permission.request())) {
      await scanPhoto(camera.takePhoto, t('scan.cameraFailed'));
    }
  }

  function removePhoto() {
    request.reset();
    setPhotoUri(null);
  }

  return {
    request,
    permission,
    photoUri,
    takePhoto,
    pickPhoto: () => scanPhoto(camera.pickPhoto, t('scan.libraryFailed')),
    removePhoto,
    buildList: () => submitPhoto(photoUri),
  };
}
