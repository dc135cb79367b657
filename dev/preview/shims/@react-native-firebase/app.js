import { phone } from '../../phone/phone.js';

export const getApps = () => (phone.getState().hasFirebase ? [{ name: '[DEFAULT]' }] : []);
