import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';

import {getForegroundColor, useAppTheme} from '../../theme';

/** A decorative icon; the text or label beside it carries the meaning. */
export function Icon({name, size = 24, color = 'default', style}) {
  const theme = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={getForegroundColor(theme, color)}
      style={style}
    />
  );
}
