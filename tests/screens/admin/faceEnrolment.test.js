import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildAdminEmployee,
  ENROLLED,
  openEmployee,
} from '../../support/adminEmployees';
import {getRequestBodies} from '../../support/adminMenu';
import {buildOrganisation} from '../../support/builders';
import {pressButton} from '../../support/interactions';
import {failConnection, replyWithError} from '../../support/replies';

const ENROL_ROUTE = 'PUT /employees/{id}/face';
const CONSENT_TEXT = 'I agree to be identified by my face.';
const MARTA = buildAdminEmployee();

function replyWithEnrolment(similarEmployees = []) {
  return {...MARTA, ...ENROLLED, similarEmployees};
}

async function openSignatureStep(handlers) {
  const app = await openEmployee(MARTA, {
    'GET /organisation': () => buildOrganisation({consentText: CONSENT_TEXT}),
    [ENROL_ROUTE]: () => replyWithEnrolment(),
    ...handlers,
  });
  await pressButton('Enrol face');
  await screen.findByText(CONSENT_TEXT);
  await pressButton('I agree');
  return app;
}

async function enrolFace(handlers) {
  const app = await openSignatureStep(handlers);
  fireEvent(screen.getByTestId('signature-pad'), 'draw', 30);
  await pressButton('Accept');
  await pressButton('Take photo');
  await pressButton('Take photo');
  return app;
}

test('the camera stays closed until the consent is signed', async () => {
  await openSignatureStep();

  await pressButton('Accept');

  expect(
    screen.getByText('Please sign with your full signature'),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId('camera')).toBeNull();
});

test('two photos are sent with the signature and the text that was shown', async () => {
  const {server} = await enrolFace();

  await screen.findByText(/can now be recognised/);

  const [form] = getRequestBodies(server, ENROL_ROUTE);
  expect(form.getAll('images')).toHaveLength(2);
  expect(form.get('consentSignature').type).toBe('image/png');
  expect(form.get('consentText')).toBe(CONSENT_TEXT);
});

test('only the unusable photo is taken again, with the reason shown', async () => {
  await enrolFace({
    [ENROL_ROUTE]: () => replyWithError(422, 'photo_too_dark', {imageIndex: 0}),
  });

  expect(await screen.findByText(/too dark/)).toBeOnTheScreen();
  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeEnabled();
});

test('both photos are taken again if they show different people', async () => {
  await enrolFace({[ENROL_ROUTE]: () => replyWithError(422, 'photos_differ')});

  expect(await screen.findByText('Photo 1 of 2')).toBeOnTheScreen();
});

test('a failed upload is sent again without new photos', async () => {
  const {server} = await enrolFace({[ENROL_ROUTE]: failConnection});
  await screen.findByText(/No connection/);
  server.on(ENROL_ROUTE, () => replyWithEnrolment());

  await pressButton('Try again');

  expect(await screen.findByText(/can now be recognised/)).toBeOnTheScreen();
});

test('a face that matches another employee can be removed from the warning', async () => {
  const similar = {
    employeeId: 'other',
    name: 'Marta R. Silva',
    badgeNo: '9',
    department: '',
  };
  const removeRoute = 'DELETE /employees/{id}/face';
  const {server} = await enrolFace({
    [ENROL_ROUTE]: () => replyWithEnrolment([similar]),
    [removeRoute]: () => {},
  });
  await screen.findByText('Marta R. Silva');

  await pressButton('Remove this face');

  expect(server.getRequests(removeRoute)).toMatchObject([
    {path: `/employees/${MARTA.id}/face`},
  ]);
});

test('the photos are deleted from the device on leaving', async () => {
  const {platform} = await enrolFace();
  await screen.findByText(/can now be recognised/);
  const discardTemporary = jest.spyOn(platform.files, 'discardTemporary');

  await pressButton('Done');

  expect(discardTemporary).toHaveBeenCalledTimes(2);
});
