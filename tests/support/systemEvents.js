import {act} from '@testing-library/react-native';
import {AppState, BackHandler} from 'react-native';

/** Records the listeners of `emitter` for the rest of the test. */
function captureListeners(emitter, eventName) {
  const listeners = [];
  jest
    .spyOn(emitter, 'addEventListener')
    .mockImplementation((name, listener) => {
      const entry = {name, listener};
      listeners.push(entry);
      return {remove: () => listeners.splice(listeners.indexOf(entry), 1)};
    });
  return () =>
    listeners
      .filter(({name}) => name === eventName)
      .map(({listener}) => listener);
}

/** Call before rendering. Returns the function that brings the app to the foreground. */
export function mockAppState() {
  const getListeners = captureListeners(AppState, 'change');
  return () =>
    act(async () => getListeners().forEach(listener => listener('active')));
}

/** Call before rendering. Returns the function that presses Android's back button. */
export function mockBackButton() {
  const getListeners = captureListeners(BackHandler, 'hardwareBackPress');
  return () =>
    act(async () =>
      getListeners()
        .reverse()
        .some(listener => listener()),
    );
}
