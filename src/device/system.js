import { Linking } from 'react-native';

export const dial = number =>
  Linking.openURL(`tel:${number.replace(/\s/g, '').replace(/#/g, '%23')}`);

export const openAppSettings = () => Linking.openSettings();

export const phoneLocale = () => Intl.DateTimeFormat().resolvedOptions().locale;
