import { ServiceError } from '../../../src/services/ServiceError';

const POSITION_OPTIONS = { timeout: 15_000, maximumAge: 60_000 };

export const location = {
  getPosition: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lon: coords.longitude }),
        error =>
          reject(
            new ServiceError({
              code:
                error.code === error.PERMISSION_DENIED
                  ? 'locationDenied'
                  : 'locationUnavailable',
              message: error.message,
            }),
          ),
        POSITION_OPTIONS,
      ),
    ),
};
