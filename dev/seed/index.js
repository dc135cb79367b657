export const seedArea = {};
