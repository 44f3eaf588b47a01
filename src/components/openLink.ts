import { Linking } from 'react-native';

import { showErrorToast } from './feedback';

/** Opens a web, `mailto:` or `tel:` URL, and tells the user when no app handles it. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showErrorToast("Couldn't open this link", 'No app on this phone can handle it.'),
  );
}
