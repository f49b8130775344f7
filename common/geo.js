const EARTH_RADIUS_METERS = 6_371_000;

export const toRadians = degrees => (degrees * Math.PI) / 180;

/** Returns the great-circle distance between two `{ lat, lon }` positions. */
export const measureDistanceMeters = (from, to) => {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1)));
};
