import {screen} from '@testing-library/react-native';
import {
  buildHeldByMarta,
  buildOverdueDates,
  buildRequirements,
  confirmMovement,
  getButton,
  gloves,
  goToReview,
  helmet,
  marta,
  openEquipment,
  setOnline,
  syncServerData,
} from '../../support/handover';
import {pressButton, pressControl} from '../../support/interactions';

test('with no assignments only Issue is enabled', async () => {
  await openEquipment();

  expect(screen.getByText('No active equipment')).toBeOnTheScreen();
  expect(getButton('Issue')).toBeEnabled();
  expect(getButton('Return')).toBeDisabled();
  expect(getButton('Exchange')).toBeDisabled();
});

test('an inactive employee can only return', async () => {
  await openEquipment({
    employees: [{...marta, active: false}],
    assignments: [buildHeldByMarta(helmet)],
  });

  expect(getButton('Return')).toBeEnabled();
  expect(getButton('Issue')).toBeDisabled();
  expect(getButton('Exchange')).toBeDisabled();
});

test('an overdue assignment has a badge', async () => {
  await openEquipment({
    assignments: [buildHeldByMarta(helmet, buildOverdueDates())],
  });

  expect(
    screen.getByRole('checkbox', {name: /Overdue since/}),
  ).toBeOnTheScreen();
});

test('missing and overdue required items are named', async () => {
  await openEquipment({
    requirements: buildRequirements(gloves, helmet),
    assignments: [buildHeldByMarta(gloves, buildOverdueDates())],
  });

  expect(
    screen.getByText('Required, not held: Safety helmet'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Needs replacing: Cut gloves')).toBeOnTheScreen();
});

test('the kit button issues what is missing in the sizes last taken', async () => {
  const app = await openEquipment({
    employees: [{...marta, lastSizes: {[helmet.id]: 'L'}}],
    requirements: buildRequirements(gloves, helmet),
  });

  await pressButton('Issue these 2 items');
  await goToReview();

  expect((await confirmMovement(app)).lines).toMatchObject([
    {itemId: gloves.id, size: 'One size', qty: 1},
    {itemId: helmet.id, size: 'L', qty: 1},
  ]);
});

test('one tap fills the exchange of an overdue returnable item', async () => {
  const assignment = buildHeldByMarta(helmet, {
    ...buildOverdueDates(),
    size: 'L',
  });
  const app = await openEquipment({assignments: [assignment]});

  await pressButton(/^Replace with a new one/);
  await goToReview();

  expect((await confirmMovement(app)).lines).toMatchObject([
    {direction: 'in', assignmentId: assignment.id, reason: 'expired'},
    {direction: 'out', itemId: helmet.id, size: 'L', qty: 1},
  ]);
});

test('several selected assignments cannot be exchanged', async () => {
  await openEquipment({
    assignments: [buildHeldByMarta(helmet), buildHeldByMarta(gloves)],
  });

  await pressControl('checkbox', /Safety helmet/);
  await pressControl('checkbox', /Cut gloves/);

  expect(getButton('Exchange')).toBeDisabled();
  expect(
    screen.getByText('Items are exchanged one at a time'),
  ).toBeOnTheScreen();
});

test('an inactive point takes no movement', async () => {
  const app = await openEquipment();

  await syncServerData(app, {
    points: [{...app.server.data.points[0], active: false}],
  });

  expect(screen.queryByRole('button', {name: 'Issue'})).not.toBeOnTheScreen();
});

test('offline, the screen says how old its data is', async () => {
  const app = await openEquipment();

  await setOnline(app, false);

  expect(screen.getByText(/^No connection\. Last updated/)).toBeOnTheScreen();
});

test('an employee who is deleted meanwhile disappears from the screen', async () => {
  const app = await openEquipment();

  await syncServerData(app, {
    employees: [],
    deleted: {...app.server.data.deleted, employeeIds: [marta.id]},
  });

  expect(await screen.findByText('Employee not found')).toBeOnTheScreen();
  expect(screen.queryByText('Marta Silva')).not.toBeOnTheScreen();
});

test('the operator can record a deletion request', async () => {
  const {server} = await openEquipment();
  server.on('POST /deletion-requests', () => ({id: 'request'}));

  await pressButton('Request data deletion');
  await pressButton('Record request');

  expect(server.getRequests('POST /deletion-requests')).toMatchObject([
    {body: {employeeId: marta.id}},
  ]);
});
