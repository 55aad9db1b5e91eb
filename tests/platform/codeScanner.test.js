import './support/nativeModules';
import {
  mockBarcodeScannerFactory,
  mockCameraFactory,
} from './support/nativeCamera';
import {renderAsync, renderHook} from '@testing-library/react-native';
import {codeScanner} from '../../src/platform/codeScanner';
import {useCodeOutput as useAndroidCodeOutput} from '../../src/platform/useCodeOutput.android';

// Jest resolves the iOS variant of useCodeOutput.
async function renderScanner() {
  const reportedCodes = [];
  await renderAsync(
    <codeScanner.View active onCode={text => reportedCodes.push(text)} />,
  );
  const output = mockCameraFactory.createObjectOutput.mock.results[0].value;
  const scanFrame = (...texts) =>
    output.onObjectsScanned(texts.map(value => ({value})));
  return {reportedCodes, scanFrame};
}

test('a code is reported in every frame, so the caller can tell that it is still in view', async () => {
  const {reportedCodes, scanFrame} = await renderScanner();

  scanFrame('00420');
  scanFrame('00420');

  expect(reportedCodes).toEqual(['00420', '00420']);
});

test('a frame with no readable code reports nothing', async () => {
  const {reportedCodes, scanFrame} = await renderScanner();

  scanFrame();
  scanFrame(undefined);

  expect(reportedCodes).toEqual([]);
});

test('Android reports the raw value of a barcode', () => {
  const onCodes = jest.fn();
  renderHook(() => useAndroidCodeOutput({onCodes}));
  const [{onBarcodeScanned}] =
    mockBarcodeScannerFactory.createBarcodeScannerOutput.mock.lastCall;

  onBarcodeScanned([{rawValue: 'kitpoint:point:NG-01', displayValue: 'NG-01'}]);

  expect(onCodes).toHaveBeenCalledWith(['kitpoint:point:NG-01']);
});
