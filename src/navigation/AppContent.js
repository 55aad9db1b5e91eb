import {NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {ErrorBoundary} from './ErrorBoundary';
import {StartupFailedScreen, StartupScreen} from './StartupScreens';
import {selectStartupStatus} from '../store/startupSlice';
import {createNavigationTheme, useAppTheme} from '../theme';
import {RootNavigator} from './RootNavigator';

const DOCUMENT_TITLE = {enabled: false};

export function AppContent() {
  const startupStatus = useSelector(selectStartupStatus);
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  if (startupStatus === 'loading') {
    return <StartupScreen />;
  }
  if (startupStatus === 'failed') {
    return <StartupFailedScreen />;
  }
  return (
    <ErrorBoundary>
      <NavigationContainer
        theme={navigationTheme}
        documentTitle={DOCUMENT_TITLE}>
        <RootNavigator />
      </NavigationContainer>
    </ErrorBoundary>
  );
}
