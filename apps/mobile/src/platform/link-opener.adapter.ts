import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { type LinkOpener, validateWebUrl } from './link-opener';

export const linkOpener: LinkOpener = {
  async openInAppBrowser(url) {
    await openBrowserAsync(validateWebUrl(url));
  },
  async openExternalUrl(url) {
    await Linking.openURL(validateWebUrl(url));
  },
  openAppSettings: () => Linking.openSettings(),
};
