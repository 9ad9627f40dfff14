import { FILE_FORMATS } from '../device/fileFormats.js';
import { pickAsset } from '../device/pickAsset.js';

// Safari reads an object URL some time after the click that starts its download.
const OBJECT_URL_LIFETIME_MS = 60_000;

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
