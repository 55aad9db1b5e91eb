import {createUnexpectedResponseError} from '../api/ApiError';
import {runStorageOperation} from '../domain/AppError';
import {parseServerUrl} from '../domain/serverUrl';
import {
  operatorUpdated,
  selectOperator,
  selectServerUrl,
  serverChanged,
  sessionRejected,
  signedIn,
  signedOut,
} from '../store/sessionSlice';

const SERVER_URL_KEY = 'serverUrl';

export function createSession({
  platform: {settingsStorage, config, passkeys},
  store,
  queryClient,
  api,
  credentials,
  binding,
  drafts,
}) {
  async function load() {
    const serverUrl = await settingsStorage.getItem(SERVER_URL_KEY);
    store.dispatch(serverChanged(serverUrl ?? config.defaultServerUrl));
    await credentials.load();
    const session = credentials.getSession();
    if (session) {
      store.dispatch(signedIn(session.operator));
    }
  }

  /** Clears the tokens, the binding and the snapshot if the address changes. The outbox stays. */
  async function setServerUrl(text) {
    const serverUrl = parseServerUrl(text, config);
    if (serverUrl !== selectServerUrl(store.getState())) {
      await credentials.saveSession(null);
      await binding.clearServerData();
      await runStorageOperation(() =>
        settingsStorage.setItem(SERVER_URL_KEY, serverUrl),
      );
      store.dispatch(serverChanged(serverUrl));
      queryClient.removeQueries();
    }
    return serverUrl;
  }

  async function requestSignIn(path, body) {
    const reply = await api.postWithoutSession(path, {body});
    if (!reply?.refreshToken) {
      throw createUnexpectedResponseError('the sign-in has no refreshToken');
    }
    const {accessToken, refreshToken, operator} = reply;
    await credentials.saveSession({accessToken, refreshToken, operator});
    store.dispatch(signedIn(operator));
    return operator;
  }

  async function requestCode({email}) {
    await api.postWithoutSession('/auth/code/request', {
      body: {email: email.trim()},
    });
  }

  function verifyCode({email, code}) {
    return requestSignIn('/auth/code/verify', {email: email.trim(), code});
  }

  /** Returns the operator, or null if the user cancelled. */
  async function signInWithPasskey() {
    const {publicKey} = await api.postWithoutSession('/auth/passkey/options');
    const credential = await passkeys.get(publicKey);
    return credential && requestSignIn('/auth/passkey/verify', {credential});
  }

  async function updateOperator(operator) {
    if (operator?.id !== selectOperator(store.getState())?.id) {
      return;
    }
    store.dispatch(operatorUpdated(operator));
    await credentials.saveSession({...credentials.getSession(), operator});
  }

  async function refreshOperator() {
    await updateOperator(await api.get('/me'));
  }

  async function endSession(action) {
    const removal = credentials.saveSession(null);
    store.dispatch(action);
    queryClient.removeQueries();
    await removal;
  }

  /** Works offline too: the tokens are deleted whether or not the server is reached. */
  async function signOut() {
    const refreshToken = credentials.getSession()?.refreshToken;
    await endSession(signedOut());
    api
      .postWithoutSession('/auth/signout', {
        headers: {Authorization: `Bearer ${refreshToken}`},
      })
      .catch(() => {});
    await drafts.discard();
  }

  return {
    load,
    setServerUrl,
    requestCode,
    verifyCode,
    signInWithPasskey,
    updateOperator,
    refreshOperator,
    signOut,
    handleRejection: () => endSession(sessionRejected()),
  };
}
