/**
 * The preview's switches. They live in localStorage, so that they survive a
 * reload and the control panel can set them from outside the app's frame.
 */
const STORAGE_KEY = 'preview:controls';

const DEFAULT_CONTROLS = {
  isOnline: true,
  // Read when the app starts. With null, it asks for the address, as a release build does.
  defaultServerUrl: location.origin,
  // 'prompt' is undetermined, and is granted when the app requests it.
  cameraPermission: 'prompt',
  locationPermission: 'prompt',
  // A URL, or 'webcam'.
  picture: 'faces/astronaut-probe.jpg',
  scannedCode: null,
  // A save copies the whole SQLite file, which a benchmark must not count as the app's time.
  isDatabaseSaved: true,
  // While true, SQLite rejects every write.
  isStorageFull: false,
};

export function getControls() {
  return {
    ...DEFAULT_CONTROLS,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
  };
}

export function setControls(changes) {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({...getControls(), ...changes}),
  );
  // The browser sends this event to other frames only.
  window.dispatchEvent(new StorageEvent('storage', {key: STORAGE_KEY}));
}

export function subscribeToControls(listener) {
  function handleStorage(event) {
    if (event.key === STORAGE_KEY) {
      listener(getControls());
    }
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}

export function createPermissionMethods(controlName) {
  async function getPermission() {
    const permission = getControls()[controlName];
    return permission === 'prompt' ? 'undetermined' : permission;
  }

  async function requestPermission() {
    if (getControls()[controlName] === 'prompt') {
      setControls({[controlName]: 'granted'});
    }
    return getPermission();
  }

  return {getPermission, requestPermission};
}
