import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import {
  Camera,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { camera } from '../../../src/native/camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

const JPEG = {
  buffer: Uint8Array.of(0xff, 0xd8, 0xff).buffer,
  width: 3,
  height: 4,
};

const capturePhoto = capture => {
  usePhotoOutput.mockReturnValue({ capturePhoto: async () => capture });
  const viewfinderRef = createRef();
  render(<camera.Viewfinder ref={viewfinderRef} />);
  return viewfinderRef.current.capturePhoto();
};

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps the permission result %s to %s', async (isGranted, expectedStatus) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);
  expect(await camera.requestPermission()).toBe(expectedStatus);
});

test('returns a selfie as a JPEG in memory', async () => {
  const photo = await capturePhoto({
    toImageAsync: async () => ({ toEncodedImageDataAsync: async () => JPEG }),
    dispose: jest.fn(),
  });
  expect(photo).toEqual({
    uri: 'data:image/jpeg;base64,/9j/',
    type: 'image/jpeg',
    width: 3,
    height: 4,
  });
});

test('releases the camera buffer when encoding fails', async () => {
  const capture = {
    toImageAsync: () => Promise.reject(new Error('Out of memory')),
    dispose: jest.fn(),
  };
  await expect(capturePhoto(capture)).rejects.toThrow('Out of memory');
  expect(capture.dispose).toHaveBeenCalled();
});

test('stops the camera when the app leaves the foreground', () => {
  AppState.currentState = 'active';
  render(<camera.Viewfinder />);
  expect(Camera.mock.lastCall[0].isActive).toBe(true);

  AppState.currentState = 'background';
  const [, reportChange] = AppState.addEventListener.mock.lastCall;
  act(() => reportChange());
  expect(Camera.mock.lastCall[0].isActive).toBe(false);
});
