import {takeSignInCode} from './mailbox';
import {stack} from './stack';

/**
 * An HTTP client for arranging and inspecting the server's state. `send`
 * returns the response; the other methods return its JSON or throw.
 */
export function createApiClient(headers = {}) {
  function send(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${stack.urls.api}${path}`, {
      method,
      headers: {
        ...headers,
        ...(isJson && {'Content-Type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  const createMethod = method => async (path, body) => {
    const response = await send(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  };

  return {
    headers,
    send,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

/** Signs in by emailed code. Returns a client with `operator` and the tokens. */
export async function signInThroughApi(email) {
  const anonymousClient = createApiClient();
  await anonymousClient.post('/auth/code/request', {email});
  const code = await takeSignInCode(email);
  const session = await anonymousClient.post('/auth/code/verify', {
    email,
    code,
  });
  return {
    ...createApiClient({Authorization: `Bearer ${session.accessToken}`}),
    ...session,
  };
}
