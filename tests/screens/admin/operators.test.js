import {screen, waitFor} from '@testing-library/react-native';
import {
  getRequestBodies,
  openAdminMenu,
  openAdminTile,
  serveRecords,
} from '../../support/adminMenu';
import {buildOperator} from '../../support/builders';
import {enterText, pressButton, pressControl} from '../../support/interactions';
import {replyWithError} from '../../support/replies';

const dana = buildOperator({name: 'Dana Reyes', role: 'admin'});

function openOperators(handlers) {
  return openAdminTile('Operators', {
    ...serveRecords('operators', [dana]),
    ...handlers,
  });
}

test('a new operator is sent with the chosen role', async () => {
  const {server} = await openOperators();
  await pressButton('Add operator');

  await enterText('Name', 'Omar Haddad');
  await enterText('Email', 'omar@example.com');
  await pressControl('radio', 'Administrator');
  await pressButton('Save');

  expect(getRequestBodies(server, 'POST /operators')).toEqual([
    {name: 'Omar Haddad', email: 'omar@example.com', role: 'admin'},
  ]);
});

test('a malformed email is reported beside its field', async () => {
  await openOperators();
  await pressButton(/Dana Reyes/);

  await enterText('Email', 'dana');
  await pressButton('Save');

  expect(await screen.findByText(/Enter an email like/)).toBeOnTheScreen();
});

test('disabling the last administrator is explained', async () => {
  await openOperators({
    'PATCH /operators/{id}': () => replyWithError(409, 'last_admin'),
  });
  await pressButton(/Dana Reyes/);

  await pressButton('Deactivate account');
  await pressButton('Deactivate');

  expect(await screen.findByText(/only administrator/)).toBeOnTheScreen();
});

test('an administrator who steps down leaves the admin screens', async () => {
  const {server} = await openAdminMenu();
  Object.entries(serveRecords('operators', [server.data.operator])).forEach(
    entry => server.on(...entry),
  );
  await pressButton(/^Operators,/);
  await pressButton(/\(you\)/);

  await pressControl('radio', 'Operator');
  server.data.operator = {...server.data.operator, role: 'operator'};
  await pressButton('Save');

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByRole('tab', {name: 'Admin'})).toBeNull(),
  );
});
