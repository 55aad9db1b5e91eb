import {screen} from '@testing-library/react-native';
import {buildAdminEmployee} from '../../support/adminEmployees';
import {getRequestBodies, openAdminTile} from '../../support/adminMenu';
import {pressButton, pressControl} from '../../support/interactions';
import {buildPage, failConnection} from '../../support/replies';

const ERASE_ROUTE = 'DELETE /employees/{id}';
const MARTA = buildAdminEmployee();
const OPEN_REQUEST = {
  id: 'request-1',
  employee: MARTA,
  status: 'open',
  requestedAt: '2027-01-04T09:00:00Z',
  recordedByName: 'Dana Reyes',
};

function openRequests(handlers) {
  return openAdminTile('Data requests', {
    'GET /deletion-requests': () => buildPage([OPEN_REQUEST]),
    ...handlers,
  });
}

test('a request is recorded for the chosen employee', async () => {
  const {server} = await openRequests({
    'GET /employees': () => buildPage([MARTA]),
    'POST /deletion-requests': () => OPEN_REQUEST,
  });

  await pressButton('Record a request');
  await pressButton(/^Employee:/);
  await pressControl('radio', /Marta Silva/);
  await pressButton('Record request');

  expect(getRequestBodies(server, 'POST /deletion-requests')).toEqual([
    {employeeId: MARTA.id},
  ]);
});

test('fulfilling offers the PDF record before anything is erased', async () => {
  const {server} = await openRequests();

  await pressButton('Fulfil');

  expect(
    screen.getByRole('button', {name: 'Share PDF record'}),
  ).toBeOnTheScreen();
  expect(server.getRequests(ERASE_ROUTE)).toEqual([]);
});

test('a fulfilled request leaves the open list', async () => {
  const {server} = await openRequests({[ERASE_ROUTE]: () => {}});
  await pressButton('Fulfil');
  server.on('GET /deletion-requests', () => buildPage([]));

  await pressButton('Delete permanently');

  expect(await screen.findByText('No open requests')).toBeOnTheScreen();
  expect(server.getRequests(ERASE_ROUTE)).toMatchObject([
    {path: `/employees/${MARTA.id}`},
  ]);
});

test('a failed erasure says so and can be tried again', async () => {
  await openRequests({[ERASE_ROUTE]: failConnection});
  await pressButton('Fulfil');

  await pressButton('Delete permanently');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Delete permanently'}),
  ).toBeEnabled();
});
