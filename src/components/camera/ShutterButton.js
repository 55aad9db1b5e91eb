import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable, View} from 'react-native';
import {createThemedStyles, useAppTheme} from '../../theme';

const SIZE = 88;

export function ShutterButton({isBusy, disabled, onPress}) {
  const {t} = useTranslation('identification');
  const styles = useStyles();
  const theme = useAppTheme();

  return (
    <Pressable
      role="button"
      aria-label={t('camera.takePhoto')}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={({pressed}) => [
        styles.ring,
        (pressed || disabled) && styles.dimmed,
      ]}>
      <View aria-hidden style={styles.disc}>
        {isBusy && <ActivityIndicator size="large" color={theme.colors.fill} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(theme => ({
  ring: {
    alignSelf: 'center',
    width: SIZE,
    height: SIZE,
    padding: 4,
    borderWidth: 4,
    borderRadius: SIZE / 2,
    borderColor: theme.colors.onCamera,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    backgroundColor: theme.colors.onCamera,
  },
  dimmed: {opacity: 0.6},
}));
