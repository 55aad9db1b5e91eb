import {splitServerUrl} from '../domain/serverUrl';

const MAX_RECONNECTION_DELAY_MS = 30_000;

/**
 * Keeps one Socket.IO connection to `getServerUrl()`, or none while that returns null.
 * An event names only the resource that changed, so a missed one costs time and never data.
 */
export function createLiveUpdates({
  connectSocket,
  credentials,
  getServerUrl,
  onConnected,
  onChanged,
}) {
  let socket = null;
  let connectionKey = null;

  function openSocket(serverUrl) {
    const {origin, pathPrefix} = splitServerUrl(serverUrl);
    const newSocket = connectSocket(origin, {
      path: `${pathPrefix}/socket.io`,
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      auth: sendAuth =>
        sendAuth({
          accessToken: credentials.getSession()?.accessToken,
          deviceToken: credentials.getDeviceToken() ?? undefined,
        }),
    });
    newSocket.on('connect', onConnected);
    newSocket.on('changed', event => onChanged(event.resource));
    return newSocket;
  }

  /** Reconnects if `scope` (what decides the server's rooms) has changed, and disconnects if there is no URL. */
  function updateConnection(scope) {
    const serverUrl = getServerUrl();
    const key = serverUrl && JSON.stringify([serverUrl, scope]);
    if (key !== connectionKey) {
      connectionKey = key;
      socket?.disconnect();
      socket = serverUrl && openSocket(serverUrl);
    }
  }

  /** Socket.IO does not reconnect after the server refused it, as for an expired access token. */
  function reconnectIfRefused() {
    if (socket && !socket.active) {
      socket.connect();
    }
  }

  return {updateConnection, reconnectIfRefused};
}
