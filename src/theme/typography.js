export const fontFamilies = {
  headingMedium: 'Poppins-Medium',
  headingSemiBold: 'Poppins-SemiBold',
  regular: 'Nunito-Regular',
  semiBold: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
};

function createTextStyle(fontFamily, fontSize, lineHeight) {
  // Each weight is its own font file; Android would synthesise any other fontWeight.
  return {
    fontFamily,
    fontSize,
    lineHeight,
    fontWeight: '400',
    letterSpacing: 0,
  };
}

const MAX_FONT_SCALE = 2;
// Headings grow less than body text, as in the platforms' own type scales.
const MAX_HEADING_SCALES = {display: 1.4, title: 1.55, heading: 1.7};

export function getMaxFontScale(variant) {
  return MAX_HEADING_SCALES[variant] ?? MAX_FONT_SCALE;
}

export const textStyles = {
  display: createTextStyle(fontFamilies.headingSemiBold, 26, 34),
  title: createTextStyle(fontFamilies.headingSemiBold, 21, 28),
  heading: createTextStyle(fontFamilies.headingSemiBold, 18, 26),
  button: createTextStyle(fontFamilies.headingSemiBold, 16, 22),
  label: createTextStyle(fontFamilies.headingMedium, 15, 22),
  small: createTextStyle(fontFamilies.headingMedium, 12, 18),
  body: createTextStyle(fontFamilies.regular, 15, 21),
  bodyStrong: createTextStyle(fontFamilies.bold, 15, 21),
  caption: createTextStyle(fontFamilies.regular, 13.5, 19),
  captionStrong: createTextStyle(fontFamilies.semiBold, 13.5, 19),
};
