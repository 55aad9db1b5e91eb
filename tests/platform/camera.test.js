import './support/nativeModules';
import {mockCameraFactory, mockDeviceFactory} from './support/nativeCamera';
import {renderAsync} from '@testing-library/react-native';
import {createRef} from 'react';
import {camera} from '../../src/platform/camera';

const {session} = mockCameraFactory;
const renderCamera = props =>
  renderAsync(<camera.View facing="front" active {...props} />);
const getConfiguredInput = () => session.configure.mock.lastCall[0][0].input;

beforeEach(() => {
  mockDeviceFactory.cameraDevices = [{position: 'back'}, {position: 'front'}];
});

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('the native status %s reads as %s', async (status, expected) => {
  mockCameraFactory.cameraPermissionStatus = status;

  expect(await camera.getPermission()).toBe(expected);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('a request answered with %s resolves to %s', async (answer, expected) => {
  mockCameraFactory.requestCameraPermission.mockResolvedValue(answer);

  expect(await camera.requestPermission()).toBe(expected);
});

test('photos are JPEG at about 1280 pixels', async () => {
  await renderCamera();

  expect(mockCameraFactory.createPhotoOutput.mock.lastCall[0]).toMatchObject({
    containerFormat: 'jpeg',
    targetResolution: {height: 1280},
  });
});

test('a photo is returned as a file URI', async () => {
  const ref = createRef();
  await renderCamera({ref});

  expect(await ref.current.takePhoto()).toEqual({
    uri: 'file:///app%20data/tmp/photo.jpeg',
  });
});

test('onReady is called when the session starts', async () => {
  const onReady = jest.fn();

  await renderCamera({onReady});

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('an inactive camera does not start', async () => {
  await renderCamera({active: false});

  expect(session.start).not.toHaveBeenCalled();
});

test('a re-render does not reconfigure the session', async () => {
  const {rerenderAsync} = await renderCamera();
  session.configure.mockClear();

  await rerenderAsync(<camera.View facing="front" active onError={() => {}} />);

  expect(session.configure).not.toHaveBeenCalled();
});

test('the requested camera is used', async () => {
  await renderCamera({facing: 'front'});

  expect(getConfiguredInput()).toBe('front');
});

test('a device with one camera uses it for both positions', async () => {
  mockDeviceFactory.cameraDevices = [{position: 'front'}];

  await renderCamera({facing: 'back'});

  expect(getConfiguredInput()).toEqual({position: 'front'});
});

test('a configuration failure reaches onError', async () => {
  const error = new Error('Camera in use');
  const onError = jest.fn();
  session.configure.mockRejectedValueOnce(error);

  await renderCamera({onError});

  expect(onError).toHaveBeenCalledWith(error);
});
