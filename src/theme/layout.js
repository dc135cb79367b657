export const GAPS = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, wide: 32, widest: 40 };

export const CORNERS = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, pill: 999 };

export const SIZES = { target: 48, control: 52, tabBar: 62, column: 560 };
