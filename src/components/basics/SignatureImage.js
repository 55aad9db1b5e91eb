import {useTranslation} from 'react-i18next';
import {Image} from 'react-native';
import {createThemedStyles, radius} from '../../theme';

export function SignatureImage({uri, height}) {
  const {t} = useTranslation('movement');
  const styles = useStyles();
  return (
    <Image
      aria-label={t('signature.imageLabel')}
      source={{uri}}
      resizeMode="contain"
      style={[styles.image, {height}]}
    />
  );
}

const useStyles = createThemedStyles(theme => ({
  image: {
    width: '100%',
    borderWidth: 1,
    borderColor: theme.colors.outline,
    borderRadius: radius.control,
    backgroundColor: theme.colors.paper,
  },
}));
