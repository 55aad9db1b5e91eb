import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {getStockQty} from '../../../src/domain/stock';
import {buildStock} from '../../support/builders';
import {
  confirmMovement,
  expectStep,
  getButton,
  gloves,
  goToReview,
  marta,
  openIssue,
  setOnline,
  syncServerData,
} from '../../support/handover';
import {pressButton} from '../../support/interactions';
import {replyWithError} from '../../support/replies';
import {mockBackButton} from '../../support/systemEvents';

async function openReview() {
  const app = await openIssue();
  await pressButton('One more: Cut gloves');
  await goToReview();
  return app;
}

async function getGlovesQty({services}) {
  const {stock} = await services.roster.getPointStock();
  return getStockQty(stock, gloves.id, 'One size');
}

function failNextFileWrite({platform}) {
  jest
    .spyOn(platform.files, 'writeBase64')
    .mockRejectedValueOnce(new Error('ENOSPC'));
}

test("the receipt names the employee's department", async () => {
  await confirmMovement(await openReview());

  expect(
    await screen.findByText(`Marta Silva · ${marta.department}`),
  ).toBeOnTheScreen();
});

describe('Confirm', () => {
  test('pressed twice within 100 ms makes one movement and leaves 4 of 6 in stock', async () => {
    const app = await openReview();

    const button = getButton('Confirm');
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText('Equipment issued');
    await act(() => app.services.sync.waitUntilIdle());

    expect(app.server.getRequests('POST /movements')).toHaveLength(1);
    expect(await getGlovesQty(app)).toBe(4);
  });

  test("followed at once by Android's back button still shows the receipt", async () => {
    const pressBack = mockBackButton();
    const {platform} = await openReview();
    let finishWrite;
    jest
      .spyOn(platform.files, 'writeBase64')
      .mockReturnValueOnce(new Promise(resolve => (finishWrite = resolve)));

    await pressButton('Confirm');
    await pressBack();
    await act(async () => finishWrite());

    expect(await screen.findByText('Equipment issued')).toBeOnTheScreen();
  });

  test('vibrates', async () => {
    const app = await openReview();

    await confirmMovement(app);

    expect(app.platform.haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  test('deletes the draft', async () => {
    const app = await openReview();

    await confirmMovement(app);

    expect(await app.services.drafts.load()).toBeNull();
  });

  test('is disabled when a sync leaves too little stock', async () => {
    const app = await openReview();

    await syncServerData(app, {stock: [buildStock(gloves, {qty: 1})]});

    await waitFor(() => expect(getButton('Confirm')).toBeDisabled());
    expect(screen.getByText('Cut gloves: Only 1 in stock')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  test('tells the operator and shows no receipt', async () => {
    const app = await openReview();
    failNextFileWrite(app);

    await pressButton('Confirm');

    expect(await screen.findByText(/^Not saved\./)).toBeOnTheScreen();
    expectStep('Review');
    expect(await getGlovesQty(app)).toBe(6);
  });

  test('can be confirmed again without a new signature', async () => {
    const app = await openReview();
    failNextFileWrite(app);
    await pressButton('Confirm');
    await screen.findByText(/^Not saved\./);

    expect((await confirmMovement(app)).lines).toMatchObject([{qty: 2}]);
  });
});

describe('the receipt', () => {
  test("shows the movement's id, lines, point and sync state", async () => {
    const {id} = await confirmMovement(await openReview());

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    for (const text of [id, 'Cut gloves', '× 2', 'Main storeroom']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('offline, says that the movement is queued', async () => {
    const app = await openReview();
    await setOnline(app, false);

    await confirmMovement(app);

    expect(screen.getByText('Queued')).toBeOnTheScreen();
    expect(screen.getByText(/^Saved on this device/)).toBeOnTheScreen();
  });

  test("gives the reason for the server's rejection", async () => {
    const app = await openReview();
    app.server.on('POST /movements', () =>
      replyWithError(409, 'employee_inactive', {status: 'rejected'}),
    );

    await confirmMovement(app);

    expect(
      await screen.findByText(/^Saved, but not accepted\..*inactive/s),
    ).toBeOnTheScreen();
  });

  test('leads Home with Next', async () => {
    await confirmMovement(await openReview());

    await pressButton('Next');

    expect(getButton('Identify employee')).toBeOnTheScreen();
  });

  test("leads Home with Android's back button", async () => {
    const pressBack = mockBackButton();
    await confirmMovement(await openReview());

    await pressBack();

    expect(getButton('Identify employee')).toBeOnTheScreen();
  });

  test("leads to the same employee's updated equipment", async () => {
    await confirmMovement(await openReview());

    await pressButton('Same person');

    expect(
      await screen.findByRole('checkbox', {name: /Cut gloves/}),
    ).toBeOnTheScreen();
  });
});
