import {getControls, subscribeToControls} from './controls';

export const network = {
  isOnline: async () => getControls().isOnline,
  subscribe(listener) {
    let wasOnline = getControls().isOnline;
    return subscribeToControls(({isOnline}) => {
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        listener(isOnline);
      }
    });
  },
};

/**
 * Fails API requests while the switch is off. Unlike the browser's offline
 * mode, it still lets the preview load, as an installed app does.
 */
export function installOfflineSwitch() {
  const browserFetch = window.fetch;
  window.fetch = async (resource, options) => {
    const url = new URL(resource.url ?? resource, location.href);
    const isApiRequest =
      url.protocol.startsWith('http') &&
      !url.pathname.startsWith(import.meta.env.BASE_URL);
    if (isApiRequest && !getControls().isOnline) {
      throw new TypeError('Network request failed');
    }
    return browserFetch(resource, options);
  };
}
