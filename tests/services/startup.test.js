import {createHeadlessPlatform} from '../../dev/testing/createHeadlessPlatform';
import {selectPreferences} from '../../src/store/preferencesSlice';
import {selectStartupStatus} from '../../src/store/startupSlice';
import {startTerminal} from '../support/startTerminal';

test('preferences survive a restart', async () => {
  const terminal = await startTerminal({signedIn: false});
  await terminal.services.preferences.setTheme('dark');
  await terminal.services.preferences.setLanguage('es');

  await terminal.restart();

  expect(terminal.select(selectPreferences)).toEqual({
    theme: 'dark',
    language: 'es',
  });
});

test('the database is reopened with the key that was made for it', async () => {
  const platform = createHeadlessPlatform();
  const open = jest.spyOn(platform.sqlite, 'open');
  const terminal = await startTerminal({platform, signedIn: false});

  await terminal.restart();

  const [[first], [second]] = open.mock.calls;
  expect(first.encryptionKey).toMatch(/^[0-9a-f]{64}$/);
  expect(second.encryptionKey).toBe(first.encryptionKey);
});

test('a start-up that finds the keychain locked can be repeated with the outbox intact', async () => {
  const terminal = await startTerminal();
  await terminal.queueIssuesOffline(1);
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest
    .spyOn(terminal.platform.secureStorage, 'getItem')
    .mockRejectedValueOnce(new Error('The keychain is locked'));
  await terminal.restart();
  expect(terminal.select(selectStartupStatus)).toBe('failed');

  await terminal.services.start();

  expect(terminal.select(selectStartupStatus)).toBe('ready');
  expect(terminal.getSyncStatus().pendingCount).toBe(1);
});

test('starting, stopping and starting without waiting ends ready', async () => {
  const terminal = await startTerminal();

  terminal.services.stop();
  await terminal.services.start();

  expect(await terminal.getStockQty()).toBe(6);
});
