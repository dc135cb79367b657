export { COLORS, TONES } from './colors';
export { CORNERS, GAPS, SIZES } from './layout';
export { SHADOWS } from './shadows';
export { toneOfSpecialty } from './specialties';
export { TYPE } from './type';
