import { polygonCentroid, polygonHull } from 'd3-polygon';
import { measureDistanceMeters } from '../../../common/geo';
import { buildCircle, getMetersPerPoint } from './geometry';

const MIN_MARGIN_METERS = 130;
const MAX_MARGIN_METERS = 600;
const CIRCLE_POINT_COUNT = 24;
const MAX_ZOOM = 22;

// The margin grows with the distance to the next neighborhood, so areas suit dense and sprawling cities.
const calculateMarginMeters = (neighborhood, neighborhoods) => {
  const distances = neighborhoods
    .filter(other => other !== neighborhood)
    .map(other => measureDistanceMeters(neighborhood, other));
  return Math.max(
    MIN_MARGIN_METERS,
    Math.min(MAX_MARGIN_METERS, Math.min(...distances) / 4),
  );
};

/** Returns `{ name, outline, labelPoint }` for each neighborhood: a rounded hull around its places. */
export const buildNeighborhoodAreas = places => {
  const neighborhoods = places.filter(
    place => place.section === 'neighborhood',
  );
  const positionsById = new Map(
    neighborhoods.map(neighborhood => [neighborhood.id, [neighborhood]]),
  );
  for (const place of places)
    positionsById.get(place.neighborhoodId)?.push(place);

  return neighborhoods.map(neighborhood => {
    const margin = {
      radiusMeters: calculateMarginMeters(neighborhood, neighborhoods),
      pointCount: CIRCLE_POINT_COUNT,
    };
    const outline = polygonHull(
      positionsById
        .get(neighborhood.id)
        .flatMap(position => buildCircle(position, margin)),
    );
    return {
      name: neighborhood.name,
      outline,
      labelPoint: polygonCentroid(outline),
    };
  });
};

const buildPolygon = points => ({
  type: 'Polygon',
  coordinates: [[...points, points[0]]],
});

const buildSource = features => ({
  type: 'geojson',
  data: {
    type: 'FeatureCollection',
    features: features.map(feature => ({
      type: 'Feature',
      properties: {},
      ...feature,
    })),
  },
});

/** Returns a MapLibre style with inline data only, so it needs no tiles, glyphs or sprites. */
export const buildSketchStyle = ({ areas, water, colors }) => ({
  version: 8,
  sources: {
    areas: buildSource(
      areas.map(({ outline }, index) => ({
        geometry: buildPolygon(outline),
        properties: { color: colors.areas[index % colors.areas.length] },
      })),
    ),
    seas: buildSource(
      water
        .filter(({ kind }) => kind === 'sea')
        .map(({ points }) => ({ geometry: buildPolygon(points) })),
    ),
    rivers: buildSource(
      water
        .filter(({ kind }) => kind === 'river')
        .map(({ points, widthMeters }) => ({
          geometry: { type: 'LineString', coordinates: points },
          properties: {
            widthAtMaxZoom:
              widthMeters / getMetersPerPoint(points[0][1], MAX_ZOOM),
          },
        })),
    ),
  },
  layers: [
    {
      id: 'land',
      type: 'background',
      paint: { 'background-color': colors.land },
    },
    {
      id: 'areas',
      type: 'fill',
      source: 'areas',
      paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.9 },
    },
    {
      id: 'area-outlines',
      type: 'line',
      source: 'areas',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': colors.outline, 'line-width': 2.5 },
    },
    {
      id: 'seas',
      type: 'fill',
      source: 'seas',
      paint: { 'fill-color': colors.water },
    },
    {
      id: 'rivers',
      type: 'line',
      source: 'rivers',
      layout: { 'line-join': 'round', 'line-cap': 'round' },
      paint: {
        'line-color': colors.water,
        'line-width': [
          'interpolate',
          ['exponential', 2],
          ['zoom'],
          0,
          1,
          MAX_ZOOM,
          ['get', 'widthAtMaxZoom'],
        ],
      },
    },
  ],
});
