import { openURL } from 'expo-linking';
import { Linking } from 'react-native';

export const linking = {
  /** Opens `url` in the system browser, or on the web in a new tab. */
  openUrl: (url) => Linking.openURL(url),
  /** Opens a `tallybag://` URL. On the web it uses the current tab, so no empty tab remains. */
  openAppLink: (url) => openURL(url),
};
