import {nativeModules} from './support/nativeModules';
import {createLocation} from '../../src/platform/location';

const {RNCGeolocation: geolocation, RNPermissions: permissions} = nativeModules;
const POSITION = {
  coords: {latitude: -23.5, longitude: -46.6, accuracy: 12},
  timestamp: 1000,
};
const FIX = {lat: -23.5, lng: -46.6, accuracyM: 12, timestamp: 1000};

function answerPositionRequests(getPosition) {
  permissions.check.mockResolvedValue('granted');
  geolocation.getCurrentPosition.mockImplementation(
    (options, onSuccess, onError) => {
      const position = getPosition(options);
      return position ? onSuccess(position) : onError({code: 3});
    },
  );
}

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('the native status %s reads as %s', async (status, expected) => {
  permissions.check.mockResolvedValue(status);

  expect(await createLocation().getPermission()).toBe(expected);
});

test('the geolocation library never prompts by itself', () => {
  createLocation();

  expect(
    geolocation.setConfiguration.mock.calls[0][0].skipPermissionRequests,
  ).toBe(true);
});

test('a position becomes a fix', async () => {
  answerPositionRequests(() => POSITION);

  expect(await createLocation().getFix()).toEqual(FIX);
});

test('the network provider is tried when GPS times out', async () => {
  answerPositionRequests(({enableHighAccuracy}) =>
    enableHighAccuracy ? null : POSITION,
  );

  expect(await createLocation().getFix()).toEqual(FIX);
});

test('the fix is null when no provider answers', async () => {
  answerPositionRequests(() => null);

  expect(await createLocation().getFix()).toBeNull();
});

test('the fix is null without the permission', async () => {
  answerPositionRequests(() => POSITION);
  permissions.check.mockResolvedValue('blocked');

  expect(await createLocation().getFix()).toBeNull();
});

test.each([
  ['granted', 'granted'],
  ['blocked', 'denied'],
])('a request answered with %s resolves to %s', async (status, expected) => {
  permissions.check.mockResolvedValue('denied');
  permissions.request.mockResolvedValue(status);

  expect(await createLocation().requestPermission()).toBe(expected);
});
