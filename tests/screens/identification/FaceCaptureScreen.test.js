import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildEmployee, buildOrganisation} from '../../support/builders';
import {
  confirmMovement,
  getButton,
  goToReview,
  marta,
  renderHome,
  setOnline,
  syncServerData,
} from '../../support/handover';
import {pressButton} from '../../support/interactions';
import {failConnection, replyWithError} from '../../support/replies';
import {mockAppState} from '../../support/systemEvents';

const MANUAL_SEARCH = 'Search by badge or name';
const omar = buildEmployee({name: 'Omar Haddad', badgeNo: '00112'});

function buildCandidate({id, name, badgeNo, department}, score) {
  return {
    employeeId: id,
    name,
    badgeNo,
    department,
    score,
    matchToken: `token-${badgeNo}`,
    photo: null,
  };
}

function replyWithCandidates(...candidates) {
  return () => ({candidates});
}

async function openCapture(matchHandler) {
  const app = await renderHome({employees: [marta, omar]});
  app.server.on('POST /faces/match', matchHandler);
  await pressButton('Identify employee');
  return app;
}

async function openCaptureWithPermission(permissionState) {
  const app = await renderHome();
  Object.assign(app.platform.camera, permissionState);
  await pressButton('Identify employee');
  return app;
}

async function issueGloves(app) {
  await pressButton('Issue');
  await pressButton(/Cut gloves/);
  await goToReview();
  return confirmMovement(app);
}

describe('a match', () => {
  const replyWithMarta = replyWithCandidates(buildCandidate(marta, 0.93));

  test('shows the name and score, and waits for the operator', async () => {
    await openCapture(replyWithMarta);

    await pressButton('Take photo');

    expect(await screen.findByText('Match 0.93')).toBeOnTheScreen();
    expect(screen.getByText('Marta Silva')).toBeOnTheScreen();
    expect(screen.queryByText('Face confirmed')).not.toBeOnTheScreen();
  });

  test('vibrates', async () => {
    const {platform} = await openCapture(replyWithMarta);

    await pressButton('Take photo');
    await screen.findByText('Match 0.93');

    expect(platform.haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  test('that is confirmed puts its token on the movement', async () => {
    const app = await openCapture(replyWithMarta);

    await pressButton('Take photo');
    await pressButton('Yes, continue');

    expect(await issueGloves(app)).toMatchObject({
      employeeId: marta.id,
      identMethod: 'face',
      matchToken: 'token-00417',
    });
  });

  test('that is rejected uses an attempt', async () => {
    await openCapture(replyWithMarta);

    await pressButton('Take photo');
    await pressButton('No, try again');

    expect(screen.getByText('Attempt 2 of 3')).toBeOnTheScreen();
  });
});

test('a candidate chosen from the ambiguous list counts as face', async () => {
  const app = await openCapture(
    replyWithCandidates(buildCandidate(marta, 0.9), buildCandidate(omar, 0.88)),
  );

  await pressButton('Take photo');
  await pressButton(/Omar Haddad/);
  await pressButton('Yes, continue');

  expect(await issueGloves(app)).toMatchObject({
    employeeId: omar.id,
    identMethod: 'face',
    matchToken: 'token-00112',
  });
});

test('manual search is not offered while attempts remain', async () => {
  await openCapture(replyWithCandidates());

  await pressButton('Take photo');

  expect(await screen.findByText('Not recognised')).toBeOnTheScreen();
  expect(screen.queryByText(MANUAL_SEARCH)).not.toBeOnTheScreen();
});

test('manual search replaces the shutter after three failed attempts', async () => {
  await openCapture(replyWithCandidates());

  for (const attemptNumber of [1, 2, 3]) {
    await screen.findByText(`Attempt ${attemptNumber} of 3`);
    await pressButton('Take photo');
  }

  expect(await screen.findByText(MANUAL_SEARCH)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: 'Take photo'}),
  ).not.toBeOnTheScreen();
});

test('a frame without a face asks the employee to come closer', async () => {
  await openCapture(() => replyWithError(422, 'no_face_detected'));

  await pressButton('Take photo');

  expect(
    await screen.findByText('Come closer and fill the oval'),
  ).toBeOnTheScreen();
});

test.each([
  ['a 503', () => replyWithError(503, 'service_unavailable')],
  ['a failed connection', failConnection],
])('%s offers manual search at once', async (_, matchHandler) => {
  await openCapture(matchHandler);

  await pressButton('Take photo');

  expect(await screen.findByText('Match unavailable')).toBeOnTheScreen();
  expect(getButton(MANUAL_SEARCH)).toBeEnabled();
});

test.each([
  ['a reply', replyWithCandidates(), 'Not recognised'],
  ['a failure', failConnection, 'Match unavailable'],
])('the frame is deleted after %s', async (_, matchHandler, expectedText) => {
  const {platform} = await openCapture(matchHandler);
  const discardTemporary = jest.spyOn(platform.files, 'discardTemporary');

  await pressButton('Take photo');
  await screen.findByText(expectedText);

  expect(discardTemporary).toHaveBeenCalledTimes(1);
});

test('losing the connection offers manual search', async () => {
  const app = await openCapture(replyWithCandidates());

  await setOnline(app, false);

  expect(
    screen.getByText('Recognising a face needs the network'),
  ).toBeOnTheScreen();
  expect(getButton(MANUAL_SEARCH)).toBeEnabled();
});

test('turning face matching off leads to manual search', async () => {
  const app = await openCapture(replyWithCandidates());

  await syncServerData(app, {
    organisation: buildOrganisation({faceMatchingEnabled: false}),
  });

  expect(await screen.findByText('Find employee')).toBeOnTheScreen();
});

describe('the camera permission', () => {
  test('is requested when it is undetermined', async () => {
    await openCaptureWithPermission({
      permission: 'undetermined',
      answer: 'granted',
    });

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('when denied, links to the settings', async () => {
    const {platform} = await openCaptureWithPermission({permission: 'denied'});

    await pressButton('Open settings');

    expect(platform.camera.openSettings).toHaveBeenCalledTimes(1);
  });

  test('when denied, offers manual search', async () => {
    await openCaptureWithPermission({permission: 'denied'});

    await pressButton(MANUAL_SEARCH);

    expect(await screen.findByText('Find employee')).toBeOnTheScreen();
  });

  test('is read again on return from the settings', async () => {
    const returnToForeground = mockAppState();
    const {platform} = await openCaptureWithPermission({permission: 'denied'});
    await screen.findByText('Camera access is off');

    platform.camera.permission = 'granted';
    await returnToForeground();

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });
});

test('a camera that fails to start offers manual search', async () => {
  await openCapture(replyWithCandidates());

  const camera = await screen.findByTestId('camera');
  await act(async () => fireEvent(camera, 'error', new Error('Camera in use')));

  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  expect(getButton(MANUAL_SEARCH)).toBeEnabled();
});
