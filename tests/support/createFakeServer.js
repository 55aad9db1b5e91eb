import {EventEmitter} from 'node:events';
import {buildOperator, buildOrganisation, buildPoint} from './builders';
import {createDefaultRoutes} from './defaultRoutes';
import {replyWithError, replyWithJson} from './replies';

/** Returns the path parameters if `request` matches a route such as 'GET /points/{id}', or else null. */
function matchRoute(route, {method, path}) {
  const pattern = route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(`${method} ${path}`);
  return match && {...match.groups};
}

async function parseRequest(request) {
  const url = new URL(request.url);
  const contentType = request.headers.get('Content-Type') ?? '';
  let body = null;
  if (contentType.includes('json')) {
    body = await request.json();
  } else if (contentType.includes('multipart')) {
    body = await request.formData();
  }
  return {
    method: request.method,
    origin: url.origin,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: request.headers,
    body,
  };
}

function toResponse(reply) {
  if (reply === undefined) {
    return new Response(null, {status: 204});
  }
  return reply instanceof Response ? reply : replyWithJson(reply);
}

function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

/**
 * A stand-in for the API and its socket. `data` is what the default routes serve and record.
 * A handler receives {params, query, body, headers} and returns JSON, a Response, or nothing for 204.
 */
export function createFakeServer(initialData) {
  const data = {
    serverId: 'server-1',
    accessToken: 'access-1',
    operator: buildOperator(),
    organisation: buildOrganisation(),
    points: [buildPoint()],
    device: null,
    employees: [],
    items: [],
    requirements: [],
    assignments: [],
    stock: [],
    movementStatuses: [],
    deleted: {employeeIds: [], assignmentIds: [], requirementIds: []},
    movements: [],
    mediaIds: new Set(),
    ...initialData,
  };
  const routes = Object.entries(createDefaultRoutes(data));
  const requests = [];
  const sockets = new Set();

  function isAuthenticated({method, path, headers}) {
    const needsNoAccessToken = method === 'POST' && path.startsWith('/auth/');
    return (
      needsNoAccessToken ||
      headers.get('Authorization') === `Bearer ${data.accessToken}`
    );
  }

  /** Calls the first matching handler. It gets `next`, which calls the handler that it replaced. */
  function callHandler(request, candidates) {
    const index = candidates.findIndex(([route]) => matchRoute(route, request));
    if (index === -1) {
      return replyWithError(404, 'not_found');
    }
    const [route, handler] = candidates[index];
    return handler({
      ...request,
      params: matchRoute(route, request),
      next: () => callHandler(request, candidates.slice(index + 1)),
    });
  }

  async function handleRequest(fetchRequest) {
    const request = await parseRequest(fetchRequest);
    requests.push(request);
    return isAuthenticated(request)
      ? toResponse(await callHandler(request, [...routes]))
      : replyWithError(401, 'token_expired');
  }

  /** Replaces the route's handler until the returned function is called. */
  function on(route, handler) {
    const entry = [route, handler];
    routes.unshift(entry);
    return () => routes.splice(routes.indexOf(entry), 1);
  }

  function connectSocket() {
    const socket = Object.assign(new EventEmitter(), {
      active: true,
      connect: () => Object.assign(socket, {active: true}),
      disconnect: () => sockets.delete(socket),
    });
    sockets.add(socket);
    return socket;
  }

  return {
    data,
    sockets,
    on,
    fetch: request =>
      Promise.race([handleRequest(request), rejectOnAbort(request.signal)]),
    connectSocket,
    getRequests: route =>
      requests.filter(request => matchRoute(route, request)),
    publishChange: resource =>
      sockets.forEach(socket => socket.emit('changed', {resource})),
    expireAccessToken() {
      data.accessToken += '-renewed';
    },
  };
}
