import { Linking } from 'react-native';

import { showErrorToast } from './feedback';

/** Opens a web, `mailto:` or `tel:` URL, and tells the user when no app handles it. */
export function openLink(url: string, failureTitle = 'No app can open this link'): void {
  Linking.openURL(url).catch(() => showErrorToast(failureTitle));
}
