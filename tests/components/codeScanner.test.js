import {fireEvent, screen} from '@testing-library/react-native';
import {CodeScanner} from '../../src/components/camera/CodeScanner';
import {renderScreen} from '../support/renderApp';

/** Feeds `[timestampMs, text]` frames to the scanner, and returns the codes that it reported. */
async function scanFrames(frames) {
  const reportedCodes = [];
  await renderScreen(
    <CodeScanner title="Scan" onCode={text => reportedCodes.push(text)} />,
  );
  const scanner = await screen.findByTestId('code-scanner');
  const clock = jest.spyOn(Date, 'now');
  for (const [timestampMs, text] of frames) {
    clock.mockReturnValue(timestampMs);
    fireEvent(scanner, 'code', text);
  }
  clock.mockRestore();
  return reportedCodes;
}

test('a code is reported once however long it stays in view', async () => {
  const frames = [0, 1500, 3000, 4500].map(timestampMs => [
    timestampMs,
    '00420',
  ]);

  expect(await scanFrames(frames)).toEqual(['00420']);
});

test('a different code is reported at once', async () => {
  expect(
    await scanFrames([
      [0, '00420'],
      [30, '420'],
    ]),
  ).toEqual(['00420', '420']);
});

test('a code is reported again after two seconds out of view', async () => {
  expect(
    await scanFrames([
      [0, '00420'],
      [2000, '00420'],
    ]),
  ).toEqual(['00420', '00420']);
});
