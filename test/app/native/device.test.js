import { device as browserDevice } from '../../../dev/browser/device';
import { device as phoneDevice } from '../../../src/native';

// These modules need a native binary, a browser or Vite as soon as they are imported.
jest.mock('@d11/react-native-fast-image', () => ({}));
jest.mock('@maplibre/maplibre-react-native', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-file-access', () => ({ Dirs: {} }));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-vision-camera', () => ({ CommonResolutions: {} }));
jest.mock('axios', () => ({ getAdapter: jest.fn() }));
jest.mock('html2canvas-pro', () => ({}));
jest.mock('maplibre-gl', () => ({ setWorkerUrl: jest.fn() }), {
  virtual: true,
});
jest.mock('maplibre-gl/dist/maplibre-gl.css', () => ({}));
jest.mock('maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url', () => '', {
  virtual: true,
});
jest.mock('../../../dev/browser/phoneSwitches', () => ({ phoneNumber: 1 }));

const describeShape = value =>
  typeof value === 'object'
    ? Object.fromEntries(
        Object.entries(value).map(([name, member]) => [
          name,
          describeShape(member),
        ]),
      )
    : typeof value;

test('the phone and the browser implement the same device interface', () => {
  expect(describeShape(phoneDevice)).toEqual(describeShape(browserDevice));
});
