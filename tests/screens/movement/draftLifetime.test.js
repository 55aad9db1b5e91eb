import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  confirmMovement,
  expectStep,
  getButton,
  goToReview,
  openEquipment,
  openIssue,
} from '../../support/handover';
import {pressButton} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';
import {restartServices} from '../../support/startServices';
import {mockAppState, mockBackButton} from '../../support/systemEvents';

const MINUTE_MS = 60 * 1000;

function advanceMinutes(minuteCount) {
  return act(() => jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS));
}

/** Moves the clock without running timers, as a suspended or killed app sees it. */
function skipMinutes(minuteCount) {
  jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
}

async function killAndReopen(app, {afterMinutes}) {
  await app.services.drafts.load();
  screen.unmount();
  skipMinutes(afterMinutes);
  return renderApp({app: {...app, services: await restartServices(app)}});
}

function expectHome() {
  expect(getButton('Identify employee')).toBeOnTheScreen();
}

function expectNoStoredDraft({services}) {
  return waitFor(async () => expect(await services.drafts.load()).toBeNull());
}

test('15 idle minutes on Employee PPE lead Home', async () => {
  await openEquipment();

  await advanceMinutes(15);

  expectHome();
});

test('15 idle minutes in the wizard lead Home and discard the draft', async () => {
  const app = await openIssue();

  await advanceMinutes(15);

  expectHome();
  await expectNoStoredDraft(app);
});

test('an edit restarts the idle time', async () => {
  await openIssue();

  await advanceMinutes(14);
  await pressButton('One more: Cut gloves');
  await advanceMinutes(14);

  expectStep('Items');
});

test('a touch restarts the idle time', async () => {
  await openEquipment();

  await advanceMinutes(14);
  fireEvent(
    screen.getByText('No active equipment'),
    'startShouldSetResponderCapture',
  );
  await advanceMinutes(14);

  expect(screen.getByText('No active equipment')).toBeOnTheScreen();
});

test('time in the background counts as idle', async () => {
  const returnToForeground = mockAppState();
  await openIssue();

  skipMinutes(15);
  await returnToForeground();

  expectHome();
});

test('a signed draft can be confirmed 14 minutes after the app was killed', async () => {
  const app = await openIssue();
  await pressButton('One more: Cut gloves');
  await goToReview();

  const reopenedApp = await killAndReopen(app, {afterMinutes: 14});

  expect((await confirmMovement(reopenedApp)).lines).toMatchObject([{qty: 2}]);
});

test('a draft is discarded 15 minutes after the app was killed', async () => {
  const reopenedApp = await killAndReopen(await openIssue(), {
    afterMinutes: 15,
  });

  await expectNoStoredDraft(reopenedApp);
  expectHome();
});

describe('closing the wizard', () => {
  test('with nothing entered does not ask', async () => {
    await openEquipment();
    await pressButton('Issue');

    await pressButton('Close');

    expect(screen.getByText('No active equipment')).toBeOnTheScreen();
  });

  test('keeps the draft if the operator keeps going', async () => {
    await openIssue();

    await pressButton('Close');
    await pressButton('Keep going');

    expect(getButton('Remove Cut gloves')).toBeOnTheScreen();
  });

  test('deletes the draft once the operator confirms', async () => {
    const app = await openIssue();

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('No active equipment')).toBeOnTheScreen();
    await expectNoStoredDraft(app);
  });
});

describe("Android's back button", () => {
  test('goes to the previous step', async () => {
    const pressBack = mockBackButton();
    await openIssue();
    await pressButton('Next');

    await pressBack();

    expectStep('Items');
  });

  test('asks before discarding on the first step', async () => {
    const pressBack = mockBackButton();
    await openIssue();

    await pressBack();

    expect(await screen.findByText('Discard this movement?')).toBeOnTheScreen();
  });
});

test('a draft that cannot be stored warns the operator before the handover', async () => {
  const {services} = await openEquipment();
  jest
    .spyOn(services.drafts, 'save')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await pressButton('Issue');

  expect(
    await screen.findByText(/^This device cannot save right now/),
  ).toBeOnTheScreen();
});
