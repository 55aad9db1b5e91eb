import {useState} from 'react';
import {TextInput as NativeTextInput} from 'react-native';

import {
  CONTROL_HEIGHT,
  createThemedStyles,
  fontFamilies,
  spacing,
  useAppTheme,
} from '../../theme';
import {Icon} from '../basics/Icon';
import {Field, FieldBox} from './Field';

export function TextInput({
  label,
  hint,
  error,
  icon,
  trailing,
  multiline = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const theme = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <FieldBox isFocused={isFocused} hasError={Boolean(error)}>
        {icon && <Icon name={icon} size={22} color="secondary" />}
        <NativeTextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          multiline={multiline}
          maxFontSizeMultiplier={2}
          placeholderTextColor={theme.colors.onSurfaceVariant}
          keyboardAppearance={theme.dark ? 'dark' : 'light'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.onSurface,
  },
  multiline: {
    minHeight: 120,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
