import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, configure, render} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createTestPlatform} from '../../dev/testing/createTestPlatform';
import {AppProviders} from '../../src/AppProviders';
import {AppContent} from '../../src/navigation/AppContent';
import {installFakeClock} from './clock';
import {startServices} from './startServices';

export const PHONE = {width: 390, height: 844, scale: 2, fontScale: 1};
export const TABLET = {width: 1180, height: 820, scale: 2, fontScale: 1};

const INSETS = {top: 47, right: 0, bottom: 34, left: 0};

const Stack = createNativeStackNavigator();

// Animations, lists and queries update from timers. A fake timer fires only while Testing Library
// waits, so no update falls outside act().
beforeEach(() => installFakeClock());

// This is fake time: each 50 ms is one turn of the event loop for SQLite and the fake server.
configure({asyncUtilTimeout: 10_000});

export function resizeWindow(window) {
  act(() => Dimensions.set({window, screen: window}));
}

async function renderInProviders(
  element,
  {window = PHONE, app, ...options} = {},
) {
  const startedApp =
    app ?? (await startServices({platform: createTestPlatform(), ...options}));
  resizeWindow(window);
  render(
    <SafeAreaProvider
      initialMetrics={{frame: {x: 0, y: 0, ...window}, insets: INSETS}}>
      <AppProviders services={startedApp.services}>{element}</AppProviders>
    </SafeAreaProvider>,
  );
  await act(() => startedApp.services.sync.waitUntilIdle());
  return startedApp;
}

/**
 * Renders the whole app on the real services and a fake server, and returns {services, server, platform}.
 * `options` are those of `startServices`, plus `window`; or `app`, the result of an earlier `startServices`.
 */
export function renderApp(options) {
  return renderInProviders(<AppContent />, options);
}

/** Renders `element` as the only screen of a stack. `options` are those of `renderApp`. */
export function renderScreen(element, options) {
  return renderInProviders(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Subject">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
}
