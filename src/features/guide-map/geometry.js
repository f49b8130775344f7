import { toRadians } from '../../../common/geo';

const METERS_PER_DEGREE = 111_320;
const EQUATOR_METERS = 40_075_017;
// MapLibre draws the world 512 points wide at zoom 0.
const WORLD_SIZE = 512;

export const getMetersPerPoint = (lat, zoom) =>
  (EQUATOR_METERS * Math.cos(toRadians(lat))) / (WORLD_SIZE * 2 ** zoom);

/** Returns `pointCount` `[lon, lat]` points on a circle around a position. */
export const buildCircle = ({ lat, lon }, { radiusMeters, pointCount }) =>
  Array.from({ length: pointCount }, (_item, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    const radiusDegrees = radiusMeters / METERS_PER_DEGREE;
    return [
      lon + (radiusDegrees * Math.cos(angle)) / Math.cos(toRadians(lat)),
      lat + radiusDegrees * Math.sin(angle),
    ];
  });

/** Returns the `{ center, zoom }` that shows all `positions` in `width` by `height` points, up to `maxZoom`. */
export const fitCamera = (positions, { width, height, maxZoom }) => {
  const lons = positions.map(position => position.lon);
  const lats = positions.map(position => position.lat);
  const [west, east, south, north] = [
    Math.min(...lons),
    Math.max(...lons),
    Math.min(...lats),
    Math.max(...lats),
  ];
  const lat = (south + north) / 2;
  const metersPerPoint =
    METERS_PER_DEGREE *
    Math.max(
      ((east - west) * Math.cos(toRadians(lat))) / width,
      (north - south) / height,
    );
  return {
    center: [(west + east) / 2, lat],
    zoom: Math.min(
      maxZoom,
      Math.log2(getMetersPerPoint(lat, 0) / metersPerPoint),
    ),
  };
};

/** Returns the screen offset `{ x, y }` of `[lon, lat]` from the center of `camera`. Accurate at city scale. */
export const projectPoint = ([lon, lat], { center, zoom }) => {
  const pointsPerDegree =
    METERS_PER_DEGREE / getMetersPerPoint(center[1], zoom);
  return {
    x: (lon - center[0]) * pointsPerDegree * Math.cos(toRadians(center[1])),
    y: (center[1] - lat) * pointsPerDegree,
  };
};
