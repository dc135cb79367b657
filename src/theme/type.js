// One family per weight: the name is the file's on Android and the PostScript name on iOS.
const FONTS = { regular: 'Inter-Regular', semiBold: 'Inter-SemiBold', bold: 'Inter-Bold' };

const face = (fontFamily, fontSize, lineHeight, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const TYPE = {
  display: face(FONTS.bold, 28, 36, -0.5),
  title: face(FONTS.bold, 24, 32, -0.4),
  figure: face(FONTS.bold, 20, 26, -0.2),
  heading: face(FONTS.semiBold, 18, 24, -0.2),
  strong: face(FONTS.semiBold, 16, 22, -0.1),
  body: face(FONTS.regular, 16, 24, -0.1),
  smallStrong: face(FONTS.semiBold, 14, 20),
  small: face(FONTS.regular, 14, 20),
  label: face(FONTS.semiBold, 13, 18),
  note: face(FONTS.regular, 13, 18),
  captionStrong: face(FONTS.semiBold, 12, 16),
  caption: face(FONTS.regular, 12, 16),
  tab: face(FONTS.semiBold, 11, 14, -0.2),
};
