import { tripSchema } from '../../../common/schemas/trips.js';
import {
  readPastTrips,
  readTrips,
  removeTrip,
  saveTrip,
} from './tripHandlers.js';
import {
  addWishCity,
  readWishCities,
  removeWishCity,
} from './wishCityHandlers.js';

export const routes = [
  { method: 'GET', path: '/v1/trips', access: 'member', handle: readTrips },
  {
    method: 'PUT',
    path: '/v1/trips/:tripId',
    access: 'member',
    body: tripSchema,
    handle: saveTrip,
  },
  {
    method: 'DELETE',
    path: '/v1/trips/:tripId',
    access: 'member',
    handle: removeTrip,
  },
  {
    method: 'GET',
    path: '/v1/members/:memberId/trips',
    access: 'member',
    handle: readPastTrips,
  },
  {
    method: 'GET',
    path: '/v1/wish-cities',
    access: 'member',
    handle: readWishCities,
  },
  {
    method: 'PUT',
    path: '/v1/wish-cities/:cityId',
    access: 'member',
    handle: addWishCity,
  },
  {
    method: 'DELETE',
    path: '/v1/wish-cities/:cityId',
    access: 'member',
    handle: removeWishCity,
  },
];
