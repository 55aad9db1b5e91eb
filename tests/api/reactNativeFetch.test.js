// eslint-disable-next-line @react-native/no-deep-imports -- React Native exposes FormData only as a global, which Jest replaces with Node's.
import NativeFormData from 'react-native/Libraries/Network/FormData';
import * as nativeFetch from 'whatwg-fetch';
import {createApi} from '../../src/api/createApi';
import {installFakeClock, waitUntil} from '../support/clock';

// These tests run the client on React Native's own fetch and FormData, down to XMLHttpRequest.

let requests;
let api;

class RecordingXmlHttpRequest {
  headers = {};

  open(method, url) {
    Object.assign(this, {method, url});
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  send(body) {
    this.body = body;
    requests.push(this);
  }

  abort() {
    this.onabort();
  }

  getAllResponseHeaders() {
    return `Content-Type: ${this.contentType}`;
  }

  reply(status, responseText, contentType = 'application/json') {
    Object.assign(this, {status, responseText, contentType});
    this.onload();
    jest.advanceTimersByTime(0);
  }
}

beforeEach(() => {
  installFakeClock();
  requests = [];
  Object.assign(global, {
    Request: nativeFetch.Request,
    Response: nativeFetch.Response,
    Headers: nativeFetch.Headers,
    FormData: NativeFormData,
    XMLHttpRequest: RecordingXmlHttpRequest,
  });
  api = createApi({
    fetch: nativeFetch.fetch,
    files: {createUploadPart: async part => part},
    credentials: {
      getSession: () => ({accessToken: 'access'}),
      getDeviceToken: () => 'device',
    },
    getServerUrl: () => 'https://ppe.test/site',
    isOnline: () => true,
  });
});

async function waitForRequest() {
  await waitUntil(() => requests.length > 0);
  return requests[0];
}

test('a request names the operator and the device', async () => {
  api.get('/points');

  expect((await waitForRequest()).headers).toMatchObject({
    authorization: 'Bearer access',
    'x-device-token': 'device',
  });
});

test('parameters are encoded, and empty ones are left out', async () => {
  api.get('/points/{id}', {
    params: {path: {id: 'a/b'}, query: {q: 'é&', cursor: null, code: ''}},
  });

  expect((await waitForRequest()).url).toBe(
    'https://ppe.test/site/points/a%2Fb?q=%C3%A9%26',
  );
});

test('a file part reaches the native layer, which sets the content type', async () => {
  const part = {uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg'};

  api.put('/media', {body: await api.createFormData([['file', part]])});

  const {body, headers} = await waitForRequest();
  expect(body.getParts()).toMatchObject([{fieldName: 'file', uri: part.uri}]);
  expect(headers).not.toHaveProperty('content-type');
});

test('a JSON reply resolves to its body', async () => {
  const result = api.get('/points');

  (await waitForRequest()).reply(200, '{"items":[]}');

  await expect(result).resolves.toEqual({items: []});
});

test("an error reply rejects with the server's code and details", async () => {
  const error = {code: 'out_of_stock', message: '', details: {qty: 1}};
  const result = api.post('/movements', {body: {}});

  (await waitForRequest()).reply(409, JSON.stringify(error));

  await expect(result).rejects.toMatchObject({...error, status: 409});
});

test("a captive portal's page rejects as an unexpected response", async () => {
  const result = api.get('/points');

  (await waitForRequest()).reply(200, '<html>', 'text/html');

  await expect(result).rejects.toMatchObject({code: 'unexpected_response'});
});

test('a request with no reply times out after 15 s', async () => {
  const result = api.get('/points');
  await waitForRequest();

  jest.advanceTimersByTime(15_001);

  await expect(result).rejects.toMatchObject({code: 'timeout'});
});
