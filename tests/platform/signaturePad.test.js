import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {signaturePad} from '../../src/platform/signaturePad';

const mockInjectJavaScript = jest.fn();

jest.mock('react-native-webview', () => {
  const {useImperativeHandle} = require('react');
  const {View} = require('react-native');
  return {
    WebView({ref, ...props}) {
      useImperativeHandle(ref, () => ({
        injectJavaScript: mockInjectJavaScript,
      }));
      return <View testID="webView" {...props} />;
    },
  };
});

const fireWebViewEvent = (name, event) =>
  fireEvent(screen.getByTestId('webView'), name, event);
const postMessage = data => fireWebViewEvent('message', {nativeEvent: {data}});
const resizePad = (width, height) =>
  fireWebViewEvent('layout', {nativeEvent: {layout: {width, height}}});

/** Renders a 600 by 300 pad whose page answers like the library's h5/js/app.js. */
function renderPad() {
  const ref = createRef();
  const onChange = jest.fn();
  let strokes = [];
  const pageFunctions = {
    getData: () => postMessage(JSON.stringify(strokes)),
    readSignature: () =>
      postMessage(strokes.length > 0 ? 'data:image/png;base64,aW5r' : 'EMPTY'),
    clearSignature: () => (strokes = []),
  };
  mockInjectJavaScript.mockImplementation(script =>
    pageFunctions[script.split('(')[0]](),
  );
  render(<signaturePad.View ref={ref} onChange={onChange} />);
  resizePad(600, 300);

  function drawStroke(pointCount, x = 100) {
    strokes.push({points: Array(pointCount).fill({x, y: 100})});
    postMessage('END');
  }
  return {pad: ref, onChange, drawStroke};
}

afterEach(() => jest.useRealTimers());

test('onChange reports the points of all strokes', () => {
  const {onChange, drawStroke} = renderPad();

  drawStroke(12);
  drawStroke(9);

  expect(onChange).toHaveBeenLastCalledWith(21);
});

test('read returns the point count and the PNG', async () => {
  const {pad, drawStroke} = renderPad();
  drawStroke(25);

  expect(await pad.current.read()).toEqual({pointCount: 25, base64: 'aW5r'});
});

test('a cleared pad has no points and no image', async () => {
  const {pad, drawStroke} = renderPad();
  drawStroke(25);

  act(() => pad.current.clear());

  expect(await pad.current.read()).toEqual({pointCount: 0, base64: null});
});

test('a rotation that would crop the strokes clears them', async () => {
  const {pad, drawStroke} = renderPad();
  drawStroke(25, 500);

  resizePad(300, 600);

  expect(await pad.current.read()).toEqual({pointCount: 0, base64: null});
});

test('a rotation keeps strokes that still fit', async () => {
  const {pad, drawStroke} = renderPad();
  drawStroke(25, 200);

  resizePad(300, 600);

  expect(await pad.current.read()).toMatchObject({pointCount: 25});
});

test('a reload of the page resets the point count', () => {
  const {onChange, drawStroke} = renderPad();
  drawStroke(25);

  fireWebViewEvent('loadEnd');

  expect(onChange).toHaveBeenLastCalledWith(0);
});

test('read rejects when the page does not answer', async () => {
  jest.useFakeTimers();
  const {pad} = renderPad();
  mockInjectJavaScript.mockReset();

  const signaturePromise = pad.current.read();
  jest.advanceTimersByTime(5000);

  await expect(signaturePromise).rejects.toThrow('did not answer');
});
