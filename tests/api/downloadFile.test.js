import {startServices} from '../support/startServices';

const EXPORT = {
  path: '/exports/stock',
  query: {format: 'csv', pointId: null},
  fileName: 'stock.csv',
};

async function startWithDownloads(...replies) {
  const {services, server, platform} = await startServices();
  const download = jest.spyOn(platform.files, 'download');
  replies.forEach(reply => download.mockResolvedValueOnce(reply));
  return {api: services.api, server, download};
}

test('a download with an expired token is repeated after a refresh', async () => {
  const {api, server, download} = await startWithDownloads(
    {status: 401, uri: 'file:///error'},
    {status: 200, uri: 'file:///stock.csv'},
  );
  server.expireAccessToken();

  await expect(api.downloadFile(EXPORT)).resolves.toBe('file:///stock.csv');

  expect(download.mock.lastCall[0]).toMatchObject({
    url: 'https://ppe.test/exports/stock?format=csv',
    headers: {Authorization: `Bearer ${server.data.accessToken}`},
  });
});

test("an error's body is never handed over as the file", async () => {
  const {api} = await startWithDownloads({status: 500, uri: 'file:///error'});

  await expect(api.downloadFile(EXPORT)).rejects.toMatchObject({
    code: 'download_failed',
  });
});
