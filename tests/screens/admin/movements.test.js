import {screen, waitFor} from '@testing-library/react-native';
import {buildEmployee} from '../../support/builders';
import {replyWithImage} from '../../support/images';
import {enterText, pressButton, pressControl} from '../../support/interactions';
import {
  buildRejectedMovement,
  buildServerMovement,
  buildStockLevel,
  renderInventoryRoute,
} from '../../support/inventory';
import {buildPage, replyWithError} from '../../support/replies';

const OUT_OF_STOCK_MESSAGE = 'Cut gloves M: out of stock (2 needed, 1 left)';

function renderList({
  filters,
  movements = [buildServerMovement()],
  handlers,
} = {}) {
  return renderInventoryRoute(
    'AdminMovements',
    {filters},
    {
      'GET /movements': () => buildPage(movements),
      'GET /movements/review/count': () => ({count: 0}),
      ...handlers,
    },
  );
}

function renderDetail(movement, handlers) {
  return renderInventoryRoute(
    'AdminMovement',
    {movementId: movement.id},
    {
      'GET /movements/{id}': () => movement,
      'GET /movements/{id}/media/{mediaId}': replyWithImage,
      ...handlers,
    },
  );
}

function expectListQuery(server, filters) {
  return waitFor(() =>
    expect(server.getRequests('GET /movements').at(-1).query).toEqual({
      limit: '50',
      ...filters,
    }),
  );
}

describe('the list', () => {
  test('filters by the chosen type', async () => {
    const {server} = await renderList();

    await pressButton(/^Type/);
    await pressControl('radio', 'Return');

    await expectListQuery(server, {type: 'return'});
  });

  test('filters by the chosen employee without sending the name', async () => {
    const employee = buildEmployee({name: 'Omar Haddad'});
    const {server} = await renderList({
      handlers: {'GET /employees': () => buildPage([employee])},
    });

    await pressButton(/^Employee/);
    await pressControl('radio', /Omar Haddad/);

    await expectListQuery(server, {employeeId: employee.id});
  });

  test('starts with the filters of the screen that opened it', async () => {
    const filters = {from: '2026-03-01', identMethod: 'manual'};

    const {server} = await renderList({filters});

    await expectListQuery(server, filters);
  });

  test('clears every filter chip at once', async () => {
    const {server} = await renderList({
      filters: {type: 'issue', identMethod: 'manual'},
    });

    await pressButton('Clear 2');

    await expectListQuery(server, {});
  });

  test('shows a deleted employee anonymously', async () => {
    const movement = buildServerMovement({
      employeeName: null,
      isEmployeeDeleted: true,
    });

    await renderList({movements: [movement]});

    expect(await screen.findByText('Deleted employee')).toBeOnTheScreen();
  });

  test('leads to the movements that need review, with their causes', async () => {
    await renderList({
      handlers: {
        'GET /movements/review/count': () => ({count: 1}),
        'GET /movements/review': () => buildPage([buildRejectedMovement()]),
      },
    });

    await pressButton(/1 movement needs review/);

    expect(await screen.findByText(OUT_OF_STOCK_MESSAGE)).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  test('shows the signature', async () => {
    await renderDetail(buildServerMovement());

    expect(
      await screen.findByRole('img', {name: 'Signature'}),
    ).toBeOnTheScreen();
  });

  test('says that a file has not arrived', async () => {
    await renderDetail(buildServerMovement(), {
      'GET /movements/{id}/media/{mediaId}': () =>
        replyWithError(404, 'not_found'),
    });

    expect(
      await screen.findByText('Signature: not received from the device yet'),
    ).toBeOnTheScreen();
  });

  test('enlarges a photo', async () => {
    await renderDetail(buildServerMovement({photos: [{id: 'photo-1'}]}));

    await pressButton('Photo 1');

    expect(await screen.findByRole('img', {name: 'Photo 1'})).toBeOnTheScreen();
  });

  test('shows the location with its accuracy', async () => {
    await renderDetail(
      buildServerMovement({lat: -23.5, lng: -46.6, accuracyM: 12.4}),
    );

    expect(
      await screen.findByText('-23.50000, -46.60000 · within 12 m'),
    ).toBeOnTheScreen();
  });

  test('sends the reason of a reversal', async () => {
    const {server} = await renderDetail(buildServerMovement(), {
      'POST /movements/{id}/reverse': () => ({}),
    });

    await pressButton('Reverse');
    await enterText('Reason', 'Wrong person');
    await pressButton('Reverse movement');

    await screen.findByText('Movement reversed');
    expect(server.getRequests('POST /movements/{id}/reverse')).toMatchObject([
      {body: {reason: 'Wrong person'}},
    ]);
  });

  test('offers no second reversal', async () => {
    await renderDetail(buildServerMovement({status: 'reversed'}));

    await screen.findByText('Reversed');
    expect(screen.queryByRole('button', {name: 'Reverse'})).toBeNull();
  });

  test('explains why Apply failed', async () => {
    await renderDetail(buildRejectedMovement(), {
      'POST /movements/{id}/apply': () =>
        replyWithError(409, 'movement_not_rejected'),
    });

    await pressButton('Apply');
    await pressButton('Apply movement');

    expect(
      await screen.findByText(
        'This movement has already been applied or dismissed.',
      ),
    ).toBeOnTheScreen();
  });

  test('leads from a stock rejection to that stock level', async () => {
    await renderDetail(buildRejectedMovement(), {
      'GET /stock/level': ({query}) => buildStockLevel(query),
      'GET /stock/entries': () => buildPage([]),
    });

    await pressButton(/Open stock/);

    expect(
      await screen.findByRole('button', {name: 'Count'}),
    ).toBeOnTheScreen();
  });

  test('stops waiting for missing files after a confirmation', async () => {
    const {server} = await renderDetail(
      buildServerMovement({hasOverdueMedia: true}),
      {
        'POST /movements/{id}/waive-media': () => ({}),
      },
    );

    await pressButton(/never arrived/);
    await pressButton('Stop waiting');

    await waitFor(() =>
      expect(
        server.getRequests('POST /movements/{id}/waive-media'),
      ).toHaveLength(1),
    );
  });
});
