import {screen} from '@testing-library/react-native';
import {EquipmentRecordButton} from '../../../src/components/buttons/EquipmentRecordButton';
import {openAdminTile} from '../../support/adminMenu';
import {pressButton, pressControl} from '../../support/interactions';
import {renderScreen} from '../../support/renderApp';
import {buildPage} from '../../support/replies';
import {stubDownloads} from '../../support/reports';

test('the chosen export is shared in the chosen format', async () => {
  const {platform} = await openAdminTile('Export');
  stubDownloads(platform);

  await pressControl('radio', /^Stock/);
  await pressControl('radio', /^CSV/);
  await pressButton('Share file');

  expect(platform.share.shareFile).toHaveBeenCalledWith({
    uri: 'file:///report',
    fileName: expect.stringMatching(/^kitpoint-stock-\d{4}-\d\d-\d\d\.csv$/),
    mimeType: 'text/csv',
  });
});

test('an export takes only the filters of its own kind', async () => {
  const {platform} = await openAdminTile('Export', {
    'GET /points': () => buildPage([{id: 'dock', name: 'Dock'}]),
  });
  const listDownloads = stubDownloads(platform);
  await pressButton('Point: All points');
  await pressControl('radio', 'Dock');

  await pressControl('radio', /^Employees/);
  await pressButton('Include: All employees');
  await pressControl('radio', 'Inactive');
  await pressButton('Share file');

  expect(listDownloads()).toEqual([
    {
      path: '/exports/employees',
      query: {active: 'false', format: 'xlsx', language: 'en'},
    },
  ]);
});

test('a failed download is shown and nothing is shared', async () => {
  const {platform} = await openAdminTile('Export');
  stubDownloads(platform, 500);

  await pressButton('Share file');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(platform.share.shareFile).not.toHaveBeenCalled();
});

test('a badge number cannot put a path into the record’s file name', async () => {
  const employee = {id: 'employee-1', badgeNo: '../A/7'};
  const {platform} = await renderScreen(
    <EquipmentRecordButton employee={employee} />,
  );
  stubDownloads(platform);

  await pressButton('Share PDF record');

  expect(platform.share.shareFile.mock.calls[0][0].fileName).toMatch(
    /^ppe-record-_A_7-[\d-]+\.pdf$/,
  );
});
