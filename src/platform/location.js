import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  check,
  requestMultiple,
} from 'react-native-permissions';

// The library's default timeout is 10 minutes.
const FIX_TIMEOUT_MS = 15_000;
const CACHED_FIX_MAXIMUM_AGE_MS = 30_000;

// Android 12 and later ignore a request for fine location that omits coarse location.
const getRequiredPermissions = () =>
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

/** Android cannot tell a refusal from a question never asked: both are 'undetermined'. */
async function getPermission() {
  const [permission] = getRequiredPermissions();
  const result = await check(permission);
  if (result === RESULTS.GRANTED) {
    return 'granted';
  }
  // RESULTS.DENIED means "not granted, and can be requested".
  return result === RESULTS.DENIED ? 'undetermined' : 'denied';
}

async function requestPermission() {
  const permissions = getRequiredPermissions();
  const results = await requestMultiple(permissions);
  return results[permissions[0]] === RESULTS.GRANTED ? 'granted' : 'denied';
}

function requestFix({enableHighAccuracy}) {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({coords, timestamp}) =>
        resolve({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          timestamp,
        }),
      () => resolve(null),
      {
        enableHighAccuracy,
        timeout: FIX_TIMEOUT_MS,
        maximumAge: CACHED_FIX_MAXIMUM_AGE_MS,
      },
    );
  });
}

async function getFix() {
  // Without the permission, the Android module can return without calling either callback.
  if ((await getPermission()) !== 'granted') {
    return null;
  }
  // High accuracy means GPS alone on Android, which seldom answers indoors.
  return (
    (await requestFix({enableHighAccuracy: true})) ??
    requestFix({enableHighAccuracy: false})
  );
}

export function createLocation() {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The system's LocationManager, which also works without Google Play services.
    locationProvider: 'android',
  });
  return {getPermission, requestPermission, getFix};
}
