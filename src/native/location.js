import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { ServiceError } from '../services/ServiceError';

const NETWORK_OPTIONS = { timeout: 6000, maximumAge: 60_000 };
const SATELLITE_OPTIONS = {
  ...NETWORK_OPTIONS,
  timeout: 20_000,
  enableHighAccuracy: true,
};

// The library's own request prompts again on every call if only the approximate location is granted.
const ensureAndroidPermission = async () => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'android',
  });
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) return;
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  const result = results[ACCESS_COARSE_LOCATION];
  if (result !== PermissionsAndroid.RESULTS.GRANTED)
    throw new ServiceError({
      code: 'locationDenied',
      message: `Location permission request returned ${result}`,
    });
};

const toServiceError = ({ code, message, PERMISSION_DENIED }) =>
  new ServiceError({
    code: code === PERMISSION_DENIED ? 'locationDenied' : 'locationUnavailable',
    message,
  });

const readPosition = async options => {
  const { coords } = await new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      resolve,
      error => reject(toServiceError(error)),
      options,
    ),
  );
  return { lat: coords.latitude, lon: coords.longitude };
};

export const location = {
  getPosition: async () => {
    if (Platform.OS === 'android') await ensureAndroidPermission();
    try {
      return await readPosition(NETWORK_OPTIONS);
    } catch (error) {
      if (error.code === 'locationDenied') throw error;
      // Network positioning is fast and works indoors, but needs a data connection.
      return readPosition(SATELLITE_OPTIONS);
    }
  },
};
