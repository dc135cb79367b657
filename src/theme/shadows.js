export const SHADOWS = {
  low: { boxShadow: '0 1px 4px rgba(26, 43, 50, 0.06)' },
  high: { boxShadow: '0 8px 20px rgba(26, 43, 50, 0.16)' },
};
