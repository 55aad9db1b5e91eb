import {getCoordinates, isFixUsable} from '../domain/locationFix';

const PERMISSION_REQUESTED_KEY = 'locationPermissionRequested';
const REFRESH_INTERVAL_MS = 60_000;

/** Obtains a fix before Confirm needs one, so that Confirm never waits for it. */
export function createLocation({platform: {location, settingsStorage}}) {
  let lastFix = null;
  let pendingUpdate = null;

  async function obtainPermission() {
    if ((await location.getPermission()) === 'granted') {
      return true;
    }
    if (await settingsStorage.getItem(PERMISSION_REQUESTED_KEY)) {
      return false;
    }
    await settingsStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return (await location.requestPermission()) === 'granted';
  }

  async function updateFix() {
    if (!(await obtainPermission())) {
      lastFix = null;
      return;
    }
    const fix = await location.getFix();
    if (isFixUsable(fix, Date.now())) {
      lastFix = fix;
    }
  }

  /** Never rejects: a movement proceeds without coordinates. */
  function refreshFix() {
    pendingUpdate ??= updateFix()
      .catch(() => {})
      .finally(() => {
        pendingUpdate = null;
      });
    return pendingUpdate;
  }

  /** Keeps the fix recent until the returned function is called. */
  function startUpdates() {
    refreshFix();
    const timer = setInterval(refreshFix, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  return {
    refreshFix,
    startUpdates,
    getCoordinates: () => getCoordinates(lastFix, Date.now()),
  };
}
