import { COLORS } from './colors';

export const SHADOWS = {
  low: { boxShadow: '0 1px 4px rgba(26, 43, 50, 0.06)' },
  // Android draws no boxShadow before version 9, so what floats has an edge as well.
  high: {
    borderWidth: 1,
    borderColor: COLORS.line,
    boxShadow: '0 8px 20px rgba(26, 43, 50, 0.16)',
  },
};
