import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {getForegroundColor, useAppTheme} from '../../theme';

export function Spinner({color = 'primary', ...indicatorProps}) {
  const {t} = useTranslation();
  const theme = useAppTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={getForegroundColor(theme, color)}
      {...indicatorProps}
    />
  );
}
