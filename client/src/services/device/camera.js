import { LIMITS } from '@tallybag/common/core';
import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

const PICKER_OPTIONS = { mediaTypes: ['images'] };
// A noisy 12-megapixel photo can exceed the byte limit at the first quality.
const JPEG_ENCODINGS = [0.85, 0.7, 0.5, 0.3].map((compress) => ({
  format: SaveFormat.JPEG,
  compress,
}));
const PNG_ENCODING = { format: SaveFormat.PNG };
/** The picker's file has the extension of its format. These formats can be transparent. */
const TRANSPARENT_FORMAT_URI = /\.(?:png|webp|gif)$/i;
const PAPER_COLOR = 'white';

function getPhotoUri({ canceled, assets }) {
  return canceled ? null : assets[0].uri;
}

/** Android can kill the app's process while the camera is open. Resolves to the URI of that photo, or null. */
async function getPendingPhoto() {
  const result = await ImagePicker.getPendingResultAsync();
  return result?.assets?.[0].uri ?? null;
}

/** The system's photo picker needs no permission. */
async function pickPhotos(maxCount) {
  const { canceled, assets } = await ImagePicker.launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return canceled ? [] : assets.map(({ uri }) => uri);
}

/** Returns the bytes of `image` in the first of `encodings` that fits the upload limit. */
async function saveImage(image, encodings) {
  let bytes;
  for (const encoding of encodings) {
    const { base64 } = await image.saveAsync({ ...encoding, base64: true });
    bytes = toByteArray(base64);
    if (bytes.length <= LIMITS.photoBytes) {
      break;
    }
  }
  return bytes;
}

/**
 * Returns the photo at `uri` as an ArrayBuffer of JPEG, at most `edgePixels` on its long edge. With
 * `allowsPng`, an image that can be transparent is PNG, since Android's JPEG would turn it black.
 */
async function encodePhoto(uri, { edgePixels = LIMITS.photoEdgePixels, allowsPng = false } = {}) {
  const context = ImageManipulator.manipulate(uri);
  // The picker's dimensions can be 0, so the size is read from the decoded, upright image.
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > edgePixels) {
    image.release();
    const longEdge = width >= height ? 'width' : 'height';
    image = await context.resize({ [longEdge]: edgePixels }).renderAsync();
  }
  // JPEG has no transparency, and a browser would turn it black. Only the web module has `extent`.
  if (context.extent) {
    const extent = { width: image.width, height: image.height, backgroundColor: PAPER_COLOR };
    image.release();
    image = await context.extent(extent).renderAsync();
  }
  const isPng = allowsPng && TRANSPARENT_FORMAT_URI.test(uri);
  const bytes = await saveImage(image, isPng ? [PNG_ENCODING, ...JPEG_ENCODINGS] : JPEG_ENCODINGS);
  image.release();
  context.release();
  return bytes.buffer;
}

/** `takePhoto` resolves to a URI, or to null if the user cancels, and `pickPhotos` to an array. */
export function createCamera() {
  return {
    getPermission: ImagePicker.getCameraPermissionsAsync,
    requestPermission: ImagePicker.requestCameraPermissionsAsync,
    openSettings: () => Linking.openSettings(),
    takePhoto: async () => getPhotoUri(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),
    pickPhotos,
    getPendingPhoto,
    encodePhoto,
  };
}
