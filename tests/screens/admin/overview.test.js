import {act, screen, waitFor} from '@testing-library/react-native';
import {openAdminTile} from '../../support/adminMenu';
import {pressButton, pressControl} from '../../support/interactions';
import {buildPage, replyWithError} from '../../support/replies';
import {stubDownloads} from '../../support/reports';

const OVERVIEW = {
  today: '2027-01-10',
  periodStart: '2027-01-04',
  fullyEquipped: {equippedCount: 23, employeeCount: 25},
  departments: [{department: 'Welding', equippedCount: 7, employeeCount: 9}],
  overdueCount: 41,
  dueSoonCount: 1180,
  lowStockCount: 2,
  inactiveEmployeeCount: 1,
  issuedPerDay: [
    {day: '2027-01-09', qty: 12},
    {day: '2027-01-10', qty: 36},
  ],
  identificationPerPoint: [
    {pointId: 'dock', pointName: 'Dock', manualCount: 1, movementCount: 4},
  ],
};
const EMPLOYEE = {
  id: 'employee-1',
  name: 'Marta Silva',
  badgeNo: '00417',
  department: 'Welding',
};
const ASSIGNMENT = {
  id: 'assignment-1',
  employeeId: EMPLOYEE.id,
  employeeName: EMPLOYEE.name,
  itemName: 'Cut gloves',
  category: 'hands',
  size: 'M',
  issuedQty: 3,
  qty: 2,
  issuedAt: '2026-12-04T12:00:00Z',
  dueAt: '2027-01-03T12:00:00Z',
};

function openOverview(handlers, figures) {
  return openAdminTile('Overview', {
    'GET /overview': () => ({...OVERVIEW, ...figures}),
    'GET /points': () => buildPage([{id: 'dock', name: 'Dock'}]),
    'GET /overview/assignments': () => buildPage([ASSIGNMENT]),
    ...handlers,
  });
}

async function chooseDock() {
  await pressButton('Point: All points');
  await pressControl('radio', 'Dock');
}

function getLastQuery(server, route) {
  return server.getRequests(route).at(-1)?.query;
}

test.each([
  'Fully equipped: 92%',
  'Overdue: 41',
  'Due in 14 days: 1,180',
  'Low stock: 2',
  'Items issued, last 7 days: Sat 12, Sun 36',
  'Welding · 77% · 7 of 9',
  'Dock · 25% · 1 of 4',
])('a screen reader hears "%s"', async name => {
  await openOverview();

  expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
});

test('choosing a point reloads the figures for it', async () => {
  await openOverview({
    'GET /overview': ({query}) => ({
      ...OVERVIEW,
      overdueCount: query.pointId === 'dock' ? 5 : 41,
    }),
  });

  await chooseDock();

  expect(await screen.findByLabelText('Overdue: 5')).toBeOnTheScreen();
});

test.each([
  [/^Overdue:/, 'overdue', 'Since 3 Jan'],
  [/^Due in 14 days:/, 'due_soon', 'Due 3 Jan'],
  [/^Items issued/, 'recently_issued', /^3 × Cut gloves M/],
])('%s opens its list for the chosen point', async (figure, scope, rowText) => {
  const {server} = await openOverview();
  await chooseDock();

  await pressButton(figure);

  expect(await screen.findByText(rowText)).toBeOnTheScreen();
  expect(getLastQuery(server, 'GET /overview/assignments')).toMatchObject({
    scope,
    pointId: 'dock',
  });
});

test('a department opens its employees with what each lacks', async () => {
  const gaps = [{itemId: '1', itemName: 'Helmet', requiredQty: 1, heldQty: 0}];
  await openOverview({
    'GET /overview/unequipped-employees': ({query}) =>
      buildPage(query.department === 'Welding' ? [{...EMPLOYEE, gaps}] : []),
  });

  await pressButton(/^Welding/);

  expect(await screen.findByText('Missing: Helmet')).toBeOnTheScreen();
});

test('inactive employees are listed with what they still hold', async () => {
  await openOverview({
    'GET /overview/inactive-employees': () =>
      buildPage([{...EMPLOYEE, assignments: [ASSIGNMENT]}]),
  });

  await pressButton(/Outstanding returns/);

  expect(await screen.findByText('2 × Cut gloves M')).toBeOnTheScreen();
});

test('low stock is listed under its point', async () => {
  const level = {
    pointId: 'yard',
    pointName: 'Yard',
    itemId: 'gloves',
    itemName: 'Cut gloves',
    category: 'hands',
    size: 'M',
    qty: 1,
    minimumQty: 20,
    isLow: true,
  };
  await openOverview({
    'GET /stock': ({query}) => buildPage(query.onlyLow ? [level] : []),
  });

  await pressButton(/^Low stock:/);

  expect(await screen.findByText('1 left')).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Yard'})).toBeOnTheScreen();
});

test('a point’s manual share opens the movements that it counts', async () => {
  const {server} = await openOverview({'GET /movements': () => buildPage([])});

  await pressButton(/^Dock/);

  await waitFor(() =>
    expect(getLastQuery(server, 'GET /movements')).toMatchObject({
      from: '2027-01-04',
      to: '2027-01-10',
      pointId: 'dock',
      identMethod: 'manual',
      status: 'applied',
    }),
  );
});

test('a list is exported with its filters', async () => {
  const {platform} = await openOverview();
  const listDownloads = stubDownloads(platform);
  await chooseDock();
  await pressButton(/^Overdue:/);
  await screen.findByText('Since 3 Jan');

  await pressButton('Export');
  await pressButton('Share file');

  expect(listDownloads()).toEqual([
    {
      path: '/exports/assignments',
      query: {
        scope: 'overdue',
        pointId: 'dock',
        format: 'xlsx',
        language: 'en',
      },
    },
  ]);
});

test('a site without requirements is led to set them', async () => {
  await openOverview(
    {'GET /departments': () => buildPage([])},
    {fullyEquipped: {equippedCount: 0, employeeCount: 0}, departments: []},
  );

  await pressButton('Set required equipment');

  expect(await screen.findByText('No departments yet')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const {server} = await openOverview({
    'GET /overview': () => replyWithError(400, 'internal_error'),
  });
  await screen.findByText('That didn’t load');
  server.on('GET /overview', () => OVERVIEW);

  await pressButton('Try again');

  expect(await screen.findByLabelText('Overdue: 41')).toBeOnTheScreen();
});

test('figures that could not be reloaded stay, under a warning', async () => {
  const {server} = await openOverview();
  await screen.findByLabelText('Overdue: 41');
  server.on('GET /overview', () => replyWithError(400, 'internal_error'));

  act(() => server.publishChange('stock'));

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overdue: 41')).toBeOnTheScreen();
});
