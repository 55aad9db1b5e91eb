import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';

import {
  accents,
  barColors,
  darkPalette,
  lightPalette,
  schemeIndependentColors,
} from './palettes';
import {fontFamilies, textStyles} from './typography';

function createTheme(paperTheme, palette) {
  const tones = Object.fromEntries(
    Object.entries(palette.tones).map(([name, tone]) => [
      name,
      {...tone, bar: barColors[name]},
    ]),
  );
  return {
    ...paperTheme,
    fonts: {
      ...configureFonts({config: {fontFamily: fontFamilies.regular}}),
      ...textStyles,
    },
    colors: {
      ...paperTheme.colors,
      ...schemeIndependentColors,
      ...palette.colors,
      primary: tones.primary.foreground,
      error: tones.error.foreground,
    },
    tones,
    accents,
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);

/** Maps the app's theme to the shape that React Navigation expects. */
export function createNavigationTheme({dark, colors}) {
  const createFont = fontFamily => ({fontFamily, fontWeight: '400'});
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outline,
      notification: colors.error,
    },
    fonts: {
      regular: createFont(fontFamilies.regular),
      medium: createFont(fontFamilies.headingMedium),
      bold: createFont(fontFamilies.headingSemiBold),
      heavy: createFont(fontFamilies.headingSemiBold),
    },
  };
}

/** Resolves a `color` prop: 'default', 'secondary', a tone, or a key of `theme.colors`. */
export function getForegroundColor({colors, tones}, color) {
  if (color === 'default') {
    return colors.onSurface;
  }
  if (color === 'secondary') {
    return colors.onSurfaceVariant;
  }
  return tones[color]?.foreground ?? colors[color];
}
