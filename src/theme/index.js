export { COLORS, TONES } from './colors';
export { CORNERS, GAPS, SIZES } from './layout';
export { SHADOWS } from './shadows';
export { TYPE } from './type';
