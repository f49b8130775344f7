import { measureDistanceMeters } from '../../../common/geo.js';
import { MAX_CITY_DISTANCE_KM } from '../../../common/schemas/editorPlaces.js';

export const measureDistanceKm = (city, position) =>
  Math.ceil(measureDistanceMeters(city, position) / 1000);

export const isNearCity = (city, position) =>
  measureDistanceKm(city, position) <= MAX_CITY_DISTANCE_KM;
