import {act, screen} from '@testing-library/react-native';
import {openAdminMenu, SITE_COUNTS} from '../../support/adminMenu';
import {pressButton} from '../../support/interactions';
import {failConnection} from '../../support/replies';

const findTile = name => screen.findByRole('button', {name});

test('tiles show the figures of the site', async () => {
  await openAdminMenu();

  expect(await findTile('Overview, 92% fully equipped')).toBeOnTheScreen();
  expect(await findTile('Employees, 2,014 active')).toBeOnTheScreen();
  expect(await findTile('Points, 3 points, 2 low')).toBeOnTheScreen();
});

test('a binding request shows on the Devices tile as soon as the server announces it', async () => {
  const {server} = await openAdminMenu();
  await findTile('Devices, 5 approved');

  server.on('GET /organisation/counts', () => ({
    ...SITE_COUNTS,
    waitingDeviceCount: 1,
  }));
  await act(async () => server.publishChange('device'));

  expect(await findTile('Devices, 5 approved, 1 waiting')).toBeOnTheScreen();
});

test('tiles stay available when the figures cannot be loaded', async () => {
  await openAdminMenu({'GET /organisation/counts': failConnection});

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(await findTile('Catalog, Items and sizes')).toBeEnabled();
});

test('a site without points is led to add one', async () => {
  await openAdminMenu({
    'GET /organisation/counts': () => ({...SITE_COUNTS, activePointCount: 0}),
  });

  await pressButton(/Start here/);

  expect(
    await screen.findByRole('button', {name: 'Add point'}),
  ).toBeOnTheScreen();
});

test('the Import tile asks what to import', async () => {
  await openAdminMenu();

  await pressButton(/^Import,/);
  await pressButton('Stock');

  expect(await screen.findByText('Import stock')).toBeOnTheScreen();
});
