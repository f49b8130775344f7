import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid } from 'react-native';
import { location } from '../../../src/native/location';
import { setPlatform } from './support/platform';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const { getCurrentPosition } = Geolocation;
const PERMISSION_DENIED = 1;
const TIMEOUT = 3;
const EXPECTED_POSITION = { lat: 38.7, lon: -9.1 };

const createFailure = code => (_onSuccess, onError) =>
  onError({ code, PERMISSION_DENIED });

const mockAndroidPermissions = grantedPermissions => {
  setPlatform('android');
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async name => grantedPermissions.includes(name));
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async names =>
      Object.fromEntries(names.map(name => [name, 'denied'])),
    );
};

beforeEach(() => {
  getCurrentPosition
    .mockReset()
    .mockImplementation(onSuccess =>
      onSuccess({ coords: { latitude: 38.7, longitude: -9.1 } }),
    );
});

test('falls back to satellites when network positioning times out', async () => {
  getCurrentPosition.mockImplementationOnce(createFailure(TIMEOUT));
  expect(await location.getPosition()).toEqual(EXPECTED_POSITION);
  expect(getCurrentPosition.mock.lastCall[2].enableHighAccuracy).toBe(true);
});

test.each([
  [PERMISSION_DENIED, 'locationDenied'],
  [TIMEOUT, 'locationUnavailable'],
])('maps the error %i to %s', async (nativeCode, code) => {
  getCurrentPosition.mockImplementation(createFailure(nativeCode));
  await expect(location.getPosition()).rejects.toMatchObject({ code });
});

test('reads no position on Android without permission', async () => {
  mockAndroidPermissions([]);
  await expect(location.getPosition()).rejects.toMatchObject({
    code: 'locationDenied',
  });
  expect(getCurrentPosition).not.toHaveBeenCalled();
});

test('does not prompt again on Android after an approximate grant', async () => {
  mockAndroidPermissions([
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  expect(await location.getPosition()).toEqual(EXPECTED_POSITION);
  expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
});
