import {act, screen} from '@testing-library/react-native';
import {createTestPlatform} from '../../dev/testing/createTestPlatform';
import {ErrorBoundary} from '../../src/navigation/ErrorBoundary';
import {Text} from '../../src/components';
import {pressButton} from '../support/interactions';
import {renderApp, renderScreen} from '../support/renderApp';
import {startTerminal} from '../support/startTerminal';

async function getTabLabels() {
  const tabs = await screen.findAllByRole('tab');
  return tabs.map(tab => tab.props.accessibilityLabel);
}

test('an operator has no Admin tab', async () => {
  await renderApp();

  expect(await getTabLabels()).toEqual([
    'Home',
    'History',
    'Stock',
    'Settings',
  ]);
});

test('an administrator has the Admin tab', async () => {
  await renderApp({role: 'admin'});

  expect(await getTabLabels()).toEqual([
    'Home',
    'History',
    'Stock',
    'Admin',
    'Settings',
  ]);
});

test('the device’s language is the default', async () => {
  const platform = createTestPlatform();
  platform.deviceInfo.getLanguageTags = () => ['pt-BR'];

  await renderApp({platform});

  expect(await screen.findByText('Nenhuma movimentação hoje')).toBeVisible();
});

test('an approval on an admin screen of the pending device opens Home', async () => {
  const {services} = await renderApp({role: 'admin', deviceStatus: 'pending'});
  await pressButton('Admin');

  await act(() => services.binding.approveDevice());

  expect(
    await screen.findByRole('button', {name: 'Identify employee'}),
  ).toBeVisible();
});

describe('failures', () => {
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  test('storage that does not open can be retried', async () => {
    const platform = createTestPlatform();
    const open = jest
      .spyOn(platform.sqlite, 'open')
      .mockRejectedValue(new Error('Disk I/O error'));
    await renderApp({platform, signedIn: false});
    await screen.findByText('Kitpoint can’t open its storage');

    open.mockRestore();
    await pressButton('Try again');

    expect(await screen.findByLabelText('Work email')).toBeVisible();
  });

  async function renderCrashedScreen() {
    const terminal = await startTerminal({platform: createTestPlatform()});
    await terminal.queueIssuesOffline(2);
    const fault = {isActive: true};
    function FaultyScreen() {
      if (fault.isActive) {
        throw new Error('Render failure');
      }
      return <Text>Recovered</Text>;
    }
    await renderScreen(
      <ErrorBoundary>
        <FaultyScreen />
      </ErrorBoundary>,
      {app: terminal},
    );
    return {terminal, fault};
  }

  test('a render error shows a recovery screen that restarts the screens', async () => {
    const {fault} = await renderCrashedScreen();

    fault.isActive = false;
    await pressButton('Start again');

    expect(await screen.findByText('Recovered')).toBeVisible();
  });

  test('the outbox is still sent after a render error', async () => {
    const {terminal} = await renderCrashedScreen();

    await act(() => terminal.reconnect());

    expect(screen.getByText('Something went wrong')).toBeVisible();
    expect(terminal.getStoredIds()).toHaveLength(2);
  });
});
