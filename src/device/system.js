import { Linking } from 'react-native';

export const dial = number =>
  Linking.openURL(`tel:${number.replace(/\s/g, '').replace(/#/g, '%23')}`);

export const openAppSettings = () => Linking.openSettings();

export const phoneLocale = () => Intl.DateTimeFormat().resolvedOptions().locale;

/** Tells the link that launched the app, or null, then each later one. Gives the stop. */
export function watchLinks(listener) {
  Linking.getInitialURL().then(listener);
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
