import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FILE_FORMATS = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

// Safari reads an object URL some time after the click that starts its download.
const OBJECT_URL_LIFETIME_MS = 60_000;

/**
 * Resolves to the picked asset, or null when cancelled. Every type is offered, because mail and
 * storage apps often report a JSON file as binary data.
 */
async function pickAsset() {
  // Expo Go on Android cannot read the picker's cache copy, but can read the content URI.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({ base64: false, copyToCacheDirectory });
  return assets?.[0] ?? null;
}

/**
 * `saveFile` resolves to how the file left the app: 'shared' or 'downloaded'. `pickFile` resolves
 * to `{ byteCount, readText }`, or null when cancelled.
 */
export function createDeviceFiles() {
  return {
    /** The share sheet does not report whether the user saved the file. */
    async saveFile({ fileName, format, text }) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, FILE_FORMATS[format]);
      return 'shared';
    },

    async pickFile() {
      const asset = await pickAsset();
      if (!asset) {
        return null;
      }
      const file = new File(asset.uri);
      return { byteCount: file.size, readText: () => file.text() };
    },
  };
}

export function createBrowserFiles() {
  return {
    async saveFile({ fileName, format, text }) {
      const url = URL.createObjectURL(new Blob([text], { type: FILE_FORMATS[format].mimeType }));
      const anchor = document.createElement('a');
      anchor.href = url;
      anchor.download = fileName;
      anchor.click();
      setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
      return 'downloaded';
    },

    async pickFile() {
      const asset = await pickAsset();
      return asset && { byteCount: asset.size, readText: () => asset.file.text() };
    },
  };
}
