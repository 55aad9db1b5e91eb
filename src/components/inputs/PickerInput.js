import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../theme';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Field, FieldBox} from './Field';

/** Looks like a text input, and opens a sheet when pressed. */
export function PickerInput({
  label,
  hint,
  error,
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  disabled,
  style,
}) {
  const {t} = useTranslation();
  const shownText = text || (placeholder ?? t('choose'));
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <FieldBox
        aria-label={`${label}: ${shownText}`}
        hasError={Boolean(error)}
        disabled={disabled}
        onPress={onPress}>
        <Text
          color={text && !disabled ? 'default' : 'secondary'}
          style={styles.text}>
          {shownText}
        </Text>
        <Icon name={icon} size={22} color="secondary" />
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, fontSize: 16, paddingVertical: spacing.sm},
});
