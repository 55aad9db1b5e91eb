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
