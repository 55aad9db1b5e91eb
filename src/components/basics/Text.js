import {Text as NativeText} from 'react-native';

import {getForegroundColor, getMaxFontScale, useAppTheme} from '../../theme';

export function Text({
  variant = 'body',
  color = 'default',
  align,
  maxFontSizeMultiplier = getMaxFontScale(variant),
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
