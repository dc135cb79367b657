import { getBrand, getModel, getVersion } from 'react-native-device-info';

export const deviceBrand = () => getBrand().toLowerCase();
export const deviceName = () => getModel();
export const appVersion = () => getVersion();
