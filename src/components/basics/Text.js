import {Text as NativeText} from 'react-native';

import {getForegroundColor, useAppTheme} from '../../theme';

const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'default',
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}) {
  const theme = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        theme.fonts[variant],
        {color: getForegroundColor(theme, color), textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
