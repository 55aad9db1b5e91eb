import {nativeSqlite} from './support/nativeModules';
import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {createMemorySqlite} from '../../dev/testing/createMemorySqlite';

// Insets come from a native view, and nothing renders until it reports them.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

test('the phone entry point starts on Sign-in, which asks for the server', async () => {
  nativeSqlite.open.mockReturnValue(await createMemorySqlite().open());
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Kitpoint',
  );
  const RootComponent = getRootComponent();
  render(<RootComponent />);

  expect(
    await screen.findByLabelText('Server address', {}, {timeout: 20_000}),
  ).toBeOnTheScreen();
});
