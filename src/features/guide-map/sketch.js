import { polygonCentroid, polygonHull } from 'd3-polygon';
import { buildCircle, getMetersPerPoint } from './geometry';

const AREA_MARGIN = { radiusMeters: 130, pointCount: 20 };
const MAX_ZOOM = 22;

/** Returns `{ id, name, outline, labelPoint }` for each neighborhood: a rounded hull around its places. */
export const buildNeighborhoodAreas = places => {
  const positionsById = new Map(
    places
      .filter(place => place.section === 'neighborhood')
      .map(neighborhood => [neighborhood.id, [neighborhood]]),
  );
  for (const place of places)
    positionsById.get(place.neighborhoodId)?.push(place);
  return [...positionsById.values()].map(positions => {
    const [{ id, name }] = positions;
    const outline = polygonHull(
      positions.flatMap(position => buildCircle(position, AREA_MARGIN)),
    );
    return { id, name, outline, labelPoint: polygonCentroid(outline) };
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
