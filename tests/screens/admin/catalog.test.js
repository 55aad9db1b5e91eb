import {screen} from '@testing-library/react-native';
import {
  getRequestBodies,
  openAdminTile,
  serveRecords,
} from '../../support/adminMenu';
import {buildItem} from '../../support/builders';
import {enterText, pressButton, pressControl} from '../../support/interactions';
import {TABLET} from '../../support/renderApp';
import {replyWithError} from '../../support/replies';

function openCatalog(items, handlers, options) {
  return openAdminTile(
    'Catalog',
    {...serveRecords('catalog', items), ...handlers},
    options,
  );
}

async function openHelmet(overrides, handlers, options) {
  const app = await openCatalog([buildItem(overrides)], handlers, options);
  await pressButton(/Safety helmet/);
  return app;
}

test('a new item is sent with its sizes as a list', async () => {
  const {server} = await openCatalog([buildItem()]);
  await pressButton('Add item');

  await enterText('Name', 'Cut gloves');
  await enterText('SKU', 'GLV-1');
  await enterText('Sizes', 'S, M,L');
  await enterText('Lifespan in days', '30');
  await pressButton('Save');

  expect(getRequestBodies(server, 'POST /catalog')).toEqual([
    {
      name: 'Cut gloves',
      sku: 'GLV-1',
      category: 'other',
      sizes: ['S', 'M', 'L'],
      lifespanDays: 30,
      requiresReturn: true,
      certificateNumber: null,
      certificateExpiresOn: null,
    },
  ]);
});

test('an incomplete item is not sent', async () => {
  const {server} = await openCatalog([buildItem()]);
  await pressButton('Add item');

  await pressButton('Save');

  expect(await screen.findAllByText('Fill this in')).toHaveLength(3);
  expect(server.getRequests('POST /catalog')).toEqual([]);
});

test.each([
  ['phone', undefined],
  ['tablet', TABLET],
])('the list shows a saved change on a %s', async (_name, window) => {
  await openHelmet({}, {}, {window});

  await enterText('Name', 'Hard hat');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', {name: /Hard hat/}),
  ).toBeOnTheScreen();
});

test('a duplicate SKU is reported beside the field, which keeps its text', async () => {
  await openHelmet(
    {},
    {
      'PATCH /catalog/{id}': () =>
        replyWithError(409, 'already_exists', {
          fields: {sku: 'already_exists'},
        }),
    },
  );

  await enterText('SKU', 'GLV-1');
  await pressButton('Save');

  expect(await screen.findByText('This is already in use')).toBeOnTheScreen();
  expect(screen.getByLabelText('SKU')).toHaveDisplayValue('GLV-1');
});

test('an item is deactivated only after a confirmation', async () => {
  const {server} = await openHelmet();

  await pressButton('Deactivate item');
  expect(server.getRequests('PATCH /catalog/{id}')).toEqual([]);

  await pressButton('Deactivate');
  expect(getRequestBodies(server, 'PATCH /catalog/{id}')).toEqual([
    {active: false},
  ]);
});

test('an inactive item can be reactivated', async () => {
  await openHelmet({active: false});

  await pressButton('Reactivate item');

  expect(
    await screen.findByRole('button', {name: 'Deactivate item'}),
  ).toBeOnTheScreen();
});

test('an expired certificate is marked in the list', async () => {
  await openCatalog([buildItem({certificateExpiresOn: '2020-01-01'})]);

  expect(await screen.findByText(/Certificate expired/)).toBeOnTheScreen();
});

test('the Inactive filter is applied by the server', async () => {
  const {server} = await openCatalog([buildItem()]);

  await pressControl('radio', 'Inactive');

  expect(server.getRequests('GET /catalog').at(-1).query.active).toBe('false');
});
