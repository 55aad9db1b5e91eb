import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  buildAdminEmployee,
  ENROLLED,
  openEmployee,
  openEmployeeList,
} from '../../support/adminEmployees';
import {getRequestBodies} from '../../support/adminMenu';
import {buildAssignment, buildItem} from '../../support/builders';
import {enterText, pressButton, pressControl} from '../../support/interactions';
import {buildServerMovement} from '../../support/inventory';
import {TABLET} from '../../support/renderApp';
import {buildPage, replyWithError} from '../../support/replies';

const MARTA = buildAdminEmployee();

function buildHeldItem(itemName, requiresReturn) {
  return buildAssignment(MARTA, buildItem(), {
    itemName,
    requiresReturn,
    category: 'other',
  });
}

const HARNESS = buildHeldItem('Fall harness', true);
const EQUIPMENT_HANDLERS = {
  'GET /employees/{id}/assignments': () =>
    buildPage([HARNESS, buildHeldItem('Ear plugs', false)]),
};

/** A sheet's button has the label of the one that opened it, and is rendered after it. */
async function confirmSheet(name) {
  const button = screen.getAllByRole('button', {name}).at(-1);
  await act(async () => fireEvent.press(button));
}

async function submitNewEmployee({name, badgeNo}) {
  await pressButton('Add employee');
  await enterText('Full name', name);
  await enterText('Badge number', badgeNo);
  await pressButton('Save');
}

describe('the list', () => {
  test('asks the server for active employees without a face', async () => {
    const {server} = await openEmployeeList([MARTA]);

    await pressControl('radio', 'Not enrolled');

    await waitFor(() =>
      expect(server.getRequests('GET /employees').at(-1).query).toMatchObject({
        active: 'true',
        hasFace: 'false',
      }),
    );
  });

  test('suggests an import when it is empty', async () => {
    await openEmployeeList([]);

    expect(await screen.findByText(/Import your staff list/)).toBeOnTheScreen();
  });

  test('stays beside the detail on a tablet', async () => {
    await openEmployeeList([MARTA], {}, {window: TABLET});

    await pressButton(/Marta Silva/);

    expect(await screen.findByText('No face on file')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Add employee'}),
    ).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('sends a badge number with its leading zeros', async () => {
    const {server} = await openEmployeeList([MARTA]);

    await submitNewEmployee({name: 'Ana Costa', badgeNo: '007'});

    expect(getRequestBodies(server, 'POST /employees')).toEqual([
      {name: 'Ana Costa', badgeNo: '007', department: ''},
    ]);
  });

  test('fills the department from a suggestion', async () => {
    await openEmployeeList([MARTA], {
      'GET /departments': () => buildPage([{name: 'Logistics'}]),
    });
    await pressButton('Add employee');

    await pressButton('Logistics');

    expect(screen.getByLabelText('Department')).toHaveDisplayValue('Logistics');
  });

  test('does not send a blank name', async () => {
    const {server} = await openEmployeeList([MARTA]);

    await submitNewEmployee({name: '  ', badgeNo: '007'});

    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
    expect(server.getRequests('POST /employees')).toEqual([]);
  });

  test('shows that a badge number is in use', async () => {
    await openEmployeeList([MARTA], {
      'POST /employees': () =>
        replyWithError(409, 'already_exists', {
          fields: {badgeNo: 'already_exists'},
        }),
    });

    await submitNewEmployee({name: 'Ana Costa', badgeNo: '00417'});

    expect(await screen.findByText('This is already in use')).toBeOnTheScreen();
  });

  test('shows an edit on the page once it is saved', async () => {
    await openEmployee(MARTA);

    await pressButton('Edit employee');
    await enterText('Department', 'Paint');
    await pressButton('Save');

    expect(await screen.findByText('Paint · Badge 00417')).toBeOnTheScreen();
  });
});

describe('an employee’s page', () => {
  test('lists their movements', async () => {
    const {server} = await openEmployee(MARTA, {
      'GET /movements': () => buildPage([buildServerMovement()]),
    });

    expect(await screen.findByText(/Cut gloves/)).toBeOnTheScreen();
    expect(server.getRequests('GET /movements')[0].query.employeeId).toBe(
      MARTA.id,
    );
  });

  test('names the required items that they do not hold', async () => {
    const gap = {itemName: 'Ear defenders', heldQty: 0, requiredQty: 1};
    await openEmployee(MARTA, {
      'GET /overview/unequipped-employees': () =>
        buildPage([{id: MARTA.id, gaps: [gap]}]),
    });

    expect(
      await screen.findByText('Required, not held: Ear defenders'),
    ).toBeOnTheScreen();
  });

  test('counts only returnable items as outstanding before deactivation', async () => {
    await openEmployee(MARTA, EQUIPMENT_HANDLERS);

    await pressButton('Deactivate employee');

    expect(
      await screen.findByText(/^1 item has not come back/),
    ).toBeOnTheScreen();
  });

  test('offers reactivation after deactivation', async () => {
    await openEmployee(MARTA);

    await pressButton('Deactivate employee');
    await confirmSheet('Deactivate');

    expect(
      await screen.findByRole('button', {name: 'Reactivate employee'}),
    ).toBeOnTheScreen();
  });

  test('closes an assignment with a reason', async () => {
    const route = 'POST /assignments/{id}/close';
    const {server} = await openEmployee(MARTA, {
      ...EQUIPMENT_HANDLERS,
      [route]: () => ({}),
    });

    await pressButton('Close without return: Fall harness');
    await enterText('Reason', 'Left on site');
    await confirmSheet('Close without return');

    expect(server.getRequests(route)).toMatchObject([
      {
        path: `/assignments/${HARNESS.id}/close`,
        body: {reason: 'Left on site'},
      },
    ]);
  });

  test('withdraws consent only after a confirmation', async () => {
    const route = 'DELETE /employees/{id}/face';
    const {server} = await openEmployee(buildAdminEmployee(ENROLLED), {
      [route]: () => {},
    });

    await pressButton('Erase face');
    expect(server.getRequests(route)).toHaveLength(0);
    await pressButton('Withdraw consent');

    expect(server.getRequests(route)).toHaveLength(1);
  });

  test('offers no action once the data is deleted', async () => {
    const erased = {
      ...MARTA,
      name: null,
      badgeNo: null,
      deletedAt: '2027-01-04T09:00:00Z',
    };

    await openEmployee(MARTA, {'GET /employees/{id}': () => erased});

    expect(await screen.findByText('Deleted employee')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: /Edit|Enrol|Delete|activate/}),
    ).toBeNull();
  });
});
