import { useCallback, useState } from 'react';
import { useServices } from '../common/useServices.js';
import { useAiRequest } from './useAiRequest.js';
import { usePhotoSource } from './usePhotoSource.js';

function throwUnreadablePhoto(cause) {
  throw Object.assign(new Error('photo cannot be decoded', { cause }), {
    code: 'unreadable_photo',
  });
}

export function usePhotoScan() {
  const { apiClient, camera } = useServices();
  const request = useAiRequest('scan');
  const [photoUri, setPhotoUri] = useState(null);
  const restorePhoto = useCallback((uri) => setPhotoUri((currentUri) => currentUri ?? uri), []);

  function submitPhoto(uri) {
    request.submit({
      async fetchEntries(options) {
        const imageBuffer = await camera
          .encodePhoto(uri, { allowsPng: true })
          .catch(throwUnreadablePhoto);
        return apiClient.ai.parsePhoto(imageBuffer, options);
      },
    });
  }

  function scanPhoto([uri]) {
    request.reset();
    setPhotoUri(uri);
    submitPhoto(uri);
  }

  function removePhoto() {
    request.reset();
    setPhotoUri(null);
  }

  const source = usePhotoSource({ onSelect: scanPhoto, onRestore: restorePhoto });
  return { ...source, request, photoUri, removePhoto, buildList: () => submitPhoto(photoUri) };
}
