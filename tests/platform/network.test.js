import './support/nativeModules';
import {DeviceEventEmitter} from 'react-native';
import {createNetwork} from '../../src/platform/network';

const emitState = state =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: 'wifi',
    ...state,
  });

async function subscribe(network = createNetwork()) {
  const reportedStates = [];
  const unsubscribe = network.subscribe(isOnline =>
    reportedStates.push(isOnline),
  );
  await new Promise(setImmediate);
  return {reportedStates, unsubscribe};
}

test.each([
  [
    'a network without internet access is online',
    {isConnected: true, isInternetReachable: false},
    true,
  ],
  ['an unknown state is online', {isConnected: null}, true],
  ['no network is offline', {isConnected: false}, false],
])('%s', async (name, state, expected) => {
  const network = createNetwork();
  await subscribe(network);

  emitState(state);

  expect(await network.isOnline()).toBe(expected);
});

test('no reachability request is sent', async () => {
  globalThis.fetch = jest.fn();

  await subscribe();

  expect(fetch).not.toHaveBeenCalled();
});

test('a listener hears only changes of connectivity', async () => {
  const {reportedStates} = await subscribe();

  emitState({isConnected: true, details: {strength: 40}});
  emitState({isConnected: false});
  emitState({isConnected: true});

  expect(reportedStates).toEqual([true, false, true]);
});

test('an unsubscribed listener hears nothing more', async () => {
  const {reportedStates, unsubscribe} = await subscribe();

  unsubscribe();
  emitState({isConnected: false});

  expect(reportedStates).toEqual([true]);
});
