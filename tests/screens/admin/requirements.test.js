import {screen} from '@testing-library/react-native';
import {getRequestBodies, openAdminTile} from '../../support/adminMenu';
import {buildItem} from '../../support/builders';
import {enterText, pressButton, pressControl} from '../../support/interactions';
import {buildPage, replyWithError} from '../../support/replies';

const HELMET = buildItem({id: 'helmet', name: 'Helmet'});
const GLOVES = buildItem({id: 'gloves', name: 'Gloves'});
const REQUIRED_HELMET = {
  itemId: 'helmet',
  itemName: 'Helmet',
  category: 'head',
  isItemActive: true,
  qty: 1,
};

function openDepartments(handlers) {
  return openAdminTile('Required equipment', {
    'GET /departments': () =>
      buildPage([{name: 'Welding', employeeCount: 9, requiredItemCount: 1}]),
    'GET /requirements': () => ({items: [REQUIRED_HELMET]}),
    'GET /catalog': () => buildPage([GLOVES, HELMET]),
    'PUT /requirements': () => ({items: []}),
    ...handlers,
  });
}

async function openWelding(handlers) {
  const app = await openDepartments(handlers);
  await pressButton(/Welding/);
  return app;
}

async function addGloves() {
  await pressButton('Add item');
  await pressControl('radio', /Gloves/);
}

test('an added item is saved with the others and its quantity', async () => {
  const {server} = await openWelding();

  await addGloves();
  await pressButton('One more: Gloves');
  await pressButton('Save');

  expect(getRequestBodies(server, 'PUT /requirements')).toEqual([
    {
      department: 'Welding',
      items: [
        {itemId: 'gloves', qty: 2},
        {itemId: 'helmet', qty: 1},
      ],
    },
  ]);
});

test('the last item can be removed', async () => {
  const {server} = await openWelding();

  await pressButton('Remove Helmet');
  await pressButton('Save');

  expect(getRequestBodies(server, 'PUT /requirements')[0].items).toEqual([]);
});

test('a required item cannot be added again', async () => {
  await openWelding();

  await pressButton('Add item');

  expect(await screen.findByRole('radio', {name: /Helmet/})).toBeDisabled();
});

test('an inactive item says that it is not required for now', async () => {
  await openWelding({
    'GET /requirements': () => ({
      items: [{...REQUIRED_HELMET, isItemActive: false}],
    }),
  });

  expect(await screen.findByText(/not required for now/)).toBeOnTheScreen();
});

test('a failed save is shown and keeps the edits', async () => {
  await openWelding({
    'PUT /requirements': () => replyWithError(500, 'internal_error'),
  });
  await addGloves();

  await pressButton('Save');

  expect(await screen.findByText(/server had a problem/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Remove Gloves'})).toBeOnTheScreen();
});

test('a new department needs at least one item', async () => {
  await openDepartments();
  await pressButton('Add department');
  await enterText('Department', 'Foundry');

  await pressButton('Save');

  expect(await screen.findByText('Add at least one')).toBeOnTheScreen();
});

test('a new department that already exists is reported beside its name', async () => {
  await openDepartments({
    'POST /requirements': () =>
      replyWithError(409, 'already_exists', {
        fields: {department: 'already_exists'},
      }),
  });
  await pressButton('Add department');
  await enterText('Department', 'welding');
  await addGloves();

  await pressButton('Save');

  expect(await screen.findByText('This is already in use')).toBeOnTheScreen();
});
