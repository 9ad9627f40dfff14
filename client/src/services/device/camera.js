import { LIMITS } from '@tallybag/common';
import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

const PICKER_OPTIONS = { mediaTypes: ['images'] };
const JPEG_QUALITY = 0.85;
const PAPER_COLOR = 'white';

function getPhotoUri({ canceled, assets }) {
  return canceled ? null : assets[0].uri;
}

/** Android can kill the app's process while the camera is open. Resolves to the URI of that photo, or null. */
async function getPendingPhoto() {
  const result = await ImagePicker.getPendingResultAsync();
  return result?.assets?.[0].uri ?? null;
}

/** Returns the photo at `uri` as an ArrayBuffer of JPEG, at most 1600 px on its long edge. */
async function encodePhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  // The picker's dimensions can be 0, so the size is read from the decoded, upright image.
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > LIMITS.photoEdgePixels) {
    image.release();
    const longEdge = width >= height ? 'width' : 'height';
    image = await context.resize({ [longEdge]: LIMITS.photoEdgePixels }).renderAsync();
  }
  // JPEG has no transparency, and a browser would turn it black. Only the web module has `extent`.
  if (context.extent) {
    const extent = { width: image.width, height: image.height, backgroundColor: PAPER_COLOR };
    image.release();
    image = await context.extent(extent).renderAsync();
  }
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  image.release();
  context.release();
  return toByteArray(base64).buffer;
}

/** `takePhoto` and `pickPhoto` resolve to a URI, or to null if the user cancels. */
export function createCamera() {
  return {
    getPermission: ImagePicker.getCameraPermissionsAsync,
    requestPermission: ImagePicker.requestCameraPermissionsAsync,
    openSettings: () => Linking.openSettings(),
    takePhoto: async () => getPhotoUri(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),
    // The system's photo picker needs no permission.
    pickPhoto: async () => getPhotoUri(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
    getPendingPhoto,
    encodePhoto,
  };
}
