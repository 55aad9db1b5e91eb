import {screen, waitFor} from '@testing-library/react-native';
import {ImportScreen} from '../../../src/screens/admin/imports/ImportScreen';
import {pressButton} from '../../support/interactions';
import {renderScreen} from '../../support/renderApp';

const IMPORT_ROUTE = 'POST /imports/{kind}';
const FILE = {
  uri: 'data:text/csv;base64,YmFkZ2U=',
  name: 'staff.csv',
  type: 'text/csv',
  size: 5,
};
const NOTHING_WRITTEN = {createdCount: 0, updatedCount: 0};
const DUPLICATE = {
  code: 'duplicate',
  line: 4,
  field: 'badgeNo',
  value: '7',
  otherLine: 2,
};

function buildReport(overrides) {
  return {
    previewRows: [{badgeNo: '7', name: 'Ana Costa', department: 'Paint'}],
    previewActions: ['create'],
    errors: [],
    errorCount: 0,
    rowCount: 6,
    createdCount: 2,
    updatedCount: 1,
    unchangedCount: 3,
    ignoredColumns: [],
    ...overrides,
  };
}

const FAILED_REPORT = buildReport({
  ...NOTHING_WRITTEN,
  unchangedCount: 0,
  errors: [DUPLICATE],
  errorCount: 1,
});

async function chooseFile({
  kind = 'employees',
  file = FILE,
  report = buildReport(),
} = {}) {
  const app = await renderScreen(<ImportScreen route={{params: {kind}}} />, {
    role: 'admin',
  });
  app.platform.filePicker.pickSpreadsheet.mockResolvedValue(file);
  app.server.on(IMPORT_ROUTE, () => report);
  await pressButton('Choose a file');
  return app;
}

function listDryRunFlags(server) {
  return server.getRequests(IMPORT_ROUTE).map(({query}) => query.dryRun);
}

test('a chosen file is previewed and not written', async () => {
  const {server} = await chooseFile();

  expect(await screen.findByText('Ana Costa')).toBeOnTheScreen();
  expect(listDryRunFlags(server)).toEqual(['true']);
});

test('the file is written when the import is confirmed', async () => {
  const {server} = await chooseFile();

  await pressButton('Import 3 rows');

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
  expect(listDryRunFlags(server)).toEqual(['true', 'false']);
});

test('a file with problems shows them by line and cannot be imported', async () => {
  await chooseFile({report: FAILED_REPORT});

  expect(await screen.findByText('Line 4 · Badge number')).toBeOnTheScreen();
  expect(screen.getByText('“7” is also on line 2.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Import/})).toBeNull();
});

test('a problem that appears only on import is not shown as success', async () => {
  const {server} = await chooseFile();
  await screen.findByText('Preview');
  server.on(IMPORT_ROUTE, () => FAILED_REPORT);

  await pressButton('Import 3 rows');

  expect(await screen.findByText(/Nothing was saved/)).toBeOnTheScreen();
});

test('a file that changes nothing says so', async () => {
  await chooseFile({report: buildReport(NOTHING_WRITTEN)});

  expect(await screen.findByText(/already saved/)).toBeOnTheScreen();
});

test('a stock count can be imported although it changes no level', async () => {
  await chooseFile({
    kind: 'stock',
    report: buildReport({...NOTHING_WRITTEN, previewRows: []}),
  });

  expect(
    await screen.findByRole('button', {name: 'Import 3 rows'}),
  ).toBeOnTheScreen();
});

test('a file over 20 MB is refused without an upload', async () => {
  const {server} = await chooseFile({file: {...FILE, size: 21 * 1024 * 1024}});

  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(listDryRunFlags(server)).toEqual([]);
});

test('the template is shared in the language of the app', async () => {
  const {platform} = await chooseFile({file: null});
  const download = jest
    .spyOn(platform.files, 'download')
    .mockResolvedValue({status: 200, uri: 'file:///template'});

  await pressButton('Share a template');

  await waitFor(() => expect(platform.share.shareFile).toHaveBeenCalled());
  expect(download.mock.calls[0][0].url).toMatch(
    '/imports/employees/template?language=en',
  );
});
