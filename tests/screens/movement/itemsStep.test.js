import {fireEvent, screen} from '@testing-library/react-native';
import {buildStock} from '../../support/builders';
import {
  buildHeldByMarta,
  confirmMovement,
  getButton,
  gloves,
  goToReview,
  helmet,
  openEquipment,
  openIssue,
  syncServerData,
} from '../../support/handover';
import {pressButton, pressControl} from '../../support/interactions';

describe('an issue', () => {
  test('of more than the stock disables Next and names the level', async () => {
    await openIssue({stock: [buildStock(gloves, {qty: 1})]});

    await pressButton('One more: Cut gloves');

    expect(screen.getByText('Only 1 in stock')).toBeOnTheScreen();
    expect(getButton('Next')).toBeDisabled();
  });

  test('cannot choose a size that is out of stock', async () => {
    await openEquipment({stock: [buildStock(helmet, {size: 'M'})]});

    await pressButton('Issue');
    await pressButton(/Safety helmet/);

    expect(screen.getByRole('radio', {name: 'M'})).toBeEnabled();
    expect(screen.getByRole('radio', {name: 'L'})).toBeDisabled();
  });

  test('whose only line is removed cannot go on', async () => {
    await openIssue();

    await pressButton('Remove Cut gloves');

    expect(screen.getByText('Add at least one item')).toBeOnTheScreen();
    expect(getButton('Next')).toBeDisabled();
  });

  test('filters the catalog by the search text', async () => {
    await openEquipment();
    await pressButton('Issue');

    fireEvent.changeText(
      await screen.findByLabelText('Search equipment'),
      'helm',
    );

    expect(screen.getByText('Safety helmet')).toBeOnTheScreen();
    expect(screen.queryByText('Cut gloves')).not.toBeOnTheScreen();
  });

  test.each([
    [
      'an expired certificate',
      {items: [{...gloves, certificateExpiresOn: '2020-01-31'}, helmet]},
      'Its certificate expired on 31 Jan 2020.',
    ],
    [
      'an early re-issue',
      {assignments: [buildHeldByMarta(gloves)]},
      /^The last one is not due until/,
    ],
  ])('with %s shows a note and can go on', async (_, data, expectedText) => {
    await openEquipment(data);

    await pressButton('Issue');
    await pressButton(/Cut gloves/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getButton('Next')).toBeEnabled();
  });
});

describe('a return', () => {
  test('may be partial', async () => {
    const app = await openEquipment({
      assignments: [buildHeldByMarta(gloves, {qty: 3})],
    });

    await pressButton('Return');
    await pressButton('One less: Cut gloves');
    await goToReview();

    expect((await confirmMovement(app)).lines).toMatchObject([
      {direction: 'in', qty: 2},
    ]);
  });

  test('takes several assignments, each with its own condition', async () => {
    const app = await openEquipment({
      assignments: [buildHeldByMarta(helmet), buildHeldByMarta(gloves)],
    });

    await pressButton('Return');
    await pressControl('checkbox', /Safety helmet/);
    await pressControl('radio', 'Lost');
    await pressControl('checkbox', /Cut gloves/);
    await goToReview();

    expect((await confirmMovement(app)).lines).toMatchObject([
      {itemId: helmet.id, condition: 'lost'},
      {itemId: gloves.id, condition: 'good'},
    ]);
  });

  test('is blocked when another device closes its assignment', async () => {
    const assignment = buildHeldByMarta(helmet);
    const app = await openEquipment({assignments: [assignment]});
    await pressButton('Return');

    await syncServerData(app, {
      assignments: [],
      deleted: {...app.server.data.deleted, assignmentIds: [assignment.id]},
    });

    expect(
      await screen.findByText(
        'Safety helmet has just been taken back somewhere else.',
      ),
    ).toBeOnTheScreen();
    expect(getButton('Next')).toBeDisabled();
  });
});

describe('an exchange', () => {
  test('needs a reason', async () => {
    await openEquipment({assignments: [buildHeldByMarta(helmet)]});

    await pressButton('Exchange');

    expect(
      await screen.findByText('Safety helmet: Choose a reason'),
    ).toBeOnTheScreen();
    expect(getButton('Next')).toBeDisabled();
  });

  test('may hand over another size', async () => {
    const app = await openEquipment({
      assignments: [buildHeldByMarta(helmet), buildHeldByMarta(gloves)],
    });

    await pressButton('Exchange');
    await pressControl('radio', /Safety helmet/);
    await pressControl('radio', 'Wrong size');
    await pressControl('radio', 'L');
    await goToReview();

    expect((await confirmMovement(app)).lines).toMatchObject([
      {direction: 'in', size: 'M', reason: 'size'},
      {direction: 'out', size: 'L'},
    ]);
  });

  test('may hand over another item, in the same quantity', async () => {
    const app = await openEquipment({
      assignments: [buildHeldByMarta(helmet, {qty: 2})],
    });

    await pressButton('Exchange');
    await pressControl('radio', 'Worn out');
    await pressButton('Different item');
    await pressControl('radio', /Cut gloves/);
    await goToReview();

    expect((await confirmMovement(app)).lines).toMatchObject([
      {direction: 'in', itemId: helmet.id, qty: 2},
      {direction: 'out', itemId: gloves.id, qty: 2},
    ]);
  });
});
