import { version } from '../../../package.json';

export const getBrand = () => 'TECNO';
export const getModel = () => 'TECNO KG5';
export const getVersion = () => version;
