import {installFakeClock} from '../support/clock';
import {startTerminal} from '../support/startTerminal';

const COORDINATES = {lat: 41.15, lng: -8.61};

let terminal;
let location;

beforeEach(async () => {
  installFakeClock();
  terminal = await startTerminal();
  location = terminal.platform.location;
  location.permission = 'granted';
});

async function obtainFix(accuracyM) {
  location.getFix = async () => ({
    ...COORDINATES,
    accuracyM,
    timestamp: Date.now(),
  });
  await terminal.services.location.refreshFix();
}

async function recordLatitude() {
  return (await terminal.getMovement(await terminal.issue())).lat;
}

test.each([
  [100, COORDINATES.lat],
  [101, null],
])(
  'a fix accurate to %i m gives the latitude %p',
  async (accuracyM, expected) => {
    await obtainFix(accuracyM);

    expect(await recordLatitude()).toBe(expected);
  },
);

test.each([
  [120_000, COORDINATES.lat],
  [120_001, null],
])('a fix %i ms old gives the latitude %p', async (ageMs, expected) => {
  await obtainFix(10);

  jest.setSystemTime(Date.now() + ageMs);

  expect(await recordLatitude()).toBe(expected);
});

test('an inaccurate fix does not replace a usable one', async () => {
  await obtainFix(10);

  await obtainFix(900);

  expect(await recordLatitude()).toBe(COORDINATES.lat);
});

test('a fix is dropped when the permission is withdrawn', async () => {
  await obtainFix(10);

  location.permission = 'denied';
  await terminal.services.location.refreshFix();

  expect(await recordLatitude()).toBeNull();
});

test('a failing location service leaves the coordinates null', async () => {
  location.getFix = () => Promise.reject(new Error('No provider'));

  await terminal.services.location.refreshFix();

  expect(await recordLatitude()).toBeNull();
});

test('the permission is requested once, also across a restart', async () => {
  Object.assign(location, {permission: 'undetermined', answer: 'undetermined'});
  const requestPermission = jest.spyOn(location, 'requestPermission');

  await terminal.services.location.refreshFix();
  await terminal.restart();
  await terminal.services.location.refreshFix();

  expect(requestPermission).toHaveBeenCalledTimes(1);
});
