import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../store/useToastStore.js';
import { useServices } from '../common/useServices.js';
import { usePermission } from './usePermission.js';

/**
 * The camera and the library, which give `onSelect` the URIs of up to `maxPhotoCount` photos.
 * `onRestore`, a stable function, receives a photo that was taken before Android ended the process.
 */
export function usePhotoSource({ maxPhotoCount = 1, onSelect, onRestore }) {
  const { t } = useTranslation('ai');
  const { camera } = useServices();
  const permission = usePermission(camera);

  useEffect(() => {
    // Without a pending photo the screen is as usable as before, so a failure needs no message.
    camera.getPendingPhoto().then(
      (uri) => uri && onRestore(uri),
      () => {},
    );
  }, [camera, onRestore]);

  async function selectPhotos(openSource, failureMessage) {
    const uris = await openSource().catch(() => {
      showErrorToast(failureMessage);
      return [];
    });
    if (uris.length > 0) {
      onSelect(uris);
    }
  }

  async function takePhoto() {
    if (permission.status === 'granted' || (await permission.request())) {
      const openCamera = async () => [await camera.takePhoto()].filter(Boolean);
      await selectPhotos(openCamera, t('scan.cameraFailed'));
    }
  }

  return {
    permission,
    takePhoto,
    pickPhotos: () => selectPhotos(() => camera.pickPhotos(maxPhotoCount), t('scan.libraryFailed')),
  };
}
