import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_FORMATS } from './fileFormats.js';
import { pickAsset } from './pickAsset.js';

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
