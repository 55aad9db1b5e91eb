import NetInfo from '@react-native-community/netinfo';

// `isInternetReachable` is ignored: a site's server can be on a network with no
// internet access. An unknown state (null) counts as online, so requests are tried.
const isOnlineState = state => state.isConnected !== false;

export function createNetwork() {
  // By default NetInfo polls clients3.google.com.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    isOnline: async () => isOnlineState(await NetInfo.fetch()),

    /** Reports the current state, then each change of it. */
    subscribe(listener) {
      let wasOnline = null;
      // NetInfo also emits for details such as signal strength.
      return NetInfo.addEventListener(state => {
        const isOnline = isOnlineState(state);
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
