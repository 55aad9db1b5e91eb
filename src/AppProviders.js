import {useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {CalendarProvider} from './CalendarProvider';
import {ToastProvider} from './components';
import {usePlatform} from './context/ServicesContext';
import {ServicesProvider} from './context/ServicesProvider';
import {
  selectLanguagePreference,
  selectThemePreference,
} from './store/preferencesSlice';
import {darkTheme, lightTheme} from './theme';
import {createI18n, resolveLanguage} from './translations';

function LocaleProvider({children}) {
  const {deviceInfo} = usePlatform();
  const language =
    useSelector(selectLanguagePreference) ??
    resolveLanguage(deviceInfo.getLanguageTags());
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <CalendarProvider>{children}</CalendarProvider>
    </I18nextProvider>
  );
}

function AppearanceProvider({children}) {
  const systemScheme = useColorScheme();
  const preference = useSelector(selectThemePreference);
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeProvider theme={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}

export function AppProviders({services, children}) {
  return (
    <ServicesProvider services={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <LocaleProvider>
          <AppearanceProvider>
            <ToastProvider>{children}</ToastProvider>
          </AppearanceProvider>
        </LocaleProvider>
      </SafeAreaProvider>
    </ServicesProvider>
  );
}
