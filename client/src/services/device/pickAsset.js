import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

/**
 * Resolves to the picked asset, or null when cancelled. Every type is offered, because mail and
 * storage apps often report a JSON file as binary data.
 */
export async function pickAsset() {
  // Expo Go on Android cannot read the picker's cache copy, but can read the content URI.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({ base64: false, copyToCacheDirectory });
  return assets?.[0] ?? null;
}
