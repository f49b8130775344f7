// Reduces both export formats to records of `{ sourceId, tags, position }`. A point is `[lon, lat]`.

const SOURCE_ID = /^(node|way|relation)\/[1-9]\d{0,14}$/;
// A relation's members are resolved down to the nodes of its ways, which also ends a reference cycle.
const MAX_MEMBER_DEPTH = 2;
const MAX_GEOMETRY_DEPTH = 4;

const isObject = value => typeof value === 'object' && value !== null;

const toArray = value => (Array.isArray(value) ? value : []);

const isSourceId = value => typeof value === 'string' && SOURCE_ID.test(value);

const buildSourceId = (type, id) =>
  isObject(type) || isObject(id) ? null : `${type}/${id}`;

const isValidPoint = ([lon, lat]) =>
  Number.isFinite(lon) &&
  Number.isFinite(lat) &&
  Math.abs(lon) <= 180 &&
  Math.abs(lat) <= 90;

const findMidpoint = values => {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return Number(((min + max) / 2).toFixed(7));
};

/** Returns the center of the bounding box of `points`, as Overpass's `out center` does, or null. */
const findCenter = points => {
  const validPoints = points.filter(isValidPoint);
  if (validPoints.length === 0) return null;
  return {
    lat: findMidpoint(validPoints.map(([, lat]) => lat)),
    lon: findMidpoint(validPoints.map(([lon]) => lon)),
  };
};

const listElementPoints = (element, elementsById, depth = 0) => {
  if (!isObject(element)) return [];
  const { center, bounds, geometry, nodes, members } = element;
  const ownPoints = [
    ...[element, center, ...toArray(geometry)].map(point => [
      point?.lon,
      point?.lat,
    ]),
    [bounds?.minlon, bounds?.minlat],
    [bounds?.maxlon, bounds?.maxlat],
  ].filter(isValidPoint);
  if (ownPoints.length > 0 || depth === MAX_MEMBER_DEPTH) return ownPoints;

  return [
    ...toArray(nodes).map(nodeId =>
      elementsById.get(buildSourceId('node', nodeId)),
    ),
    ...toArray(members).map(
      member =>
        elementsById.get(buildSourceId(member?.type, member?.ref)) ?? member,
    ),
  ].flatMap(child => listElementPoints(child, elementsById, depth + 1));
};

const listOverpassRecords = elements => {
  const elementsById = new Map();
  for (const element of elements) {
    // `out body; >; out skel;` repeats some elements with fewer keys.
    const sourceId = buildSourceId(element.type, element.id);
    const previous = elementsById.get(sourceId);
    elementsById.set(
      sourceId,
      previous ? { ...element, ...previous } : element,
    );
  }
  return elements
    .filter(element => isObject(element.tags))
    .map(({ type, id, tags }) => {
      const sourceId = buildSourceId(type, id);
      return {
        sourceId: isSourceId(sourceId) ? sourceId : null,
        tags,
        position: findCenter(
          listElementPoints(elementsById.get(sourceId), elementsById),
        ),
      };
    });
};

const listCoordinatePoints = (coordinates, depth = 0) => {
  if (!Array.isArray(coordinates) || depth === MAX_GEOMETRY_DEPTH) return [];
  return Array.isArray(coordinates[0])
    ? coordinates.flatMap(child => listCoordinatePoints(child, depth + 1))
    : [coordinates];
};

const toFeatureRecord = ({ id, properties, geometry }) => ({
  sourceId: [id, properties?.['@id'], properties?.id].find(isSourceId) ?? null,
  // Older overpass-turbo versions nest the tags.
  tags: [properties?.tags, properties].find(isObject) ?? {},
  position: findCenter(
    [geometry, ...toArray(geometry?.geometries)].flatMap(part =>
      listCoordinatePoints(part?.coordinates),
    ),
  ),
});

/** Omits Overpass elements without tags, which only give a way or a relation its shape. */
export const listExportRecords = ({ elements, features }) =>
  elements
    ? listOverpassRecords(elements.filter(isObject))
    : features.filter(isObject).map(toFeatureRecord);

/** Returns the year of the export's map data, or null if `document` has no timestamp. */
export const getExportYear = document => {
  const timestamp = document.osm3s?.timestamp_osm_base ?? document.timestamp;
  const match =
    typeof timestamp === 'string' && timestamp.match(/^20\d\d(?=-)/);
  return match ? Number(match[0]) : null;
};
