import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { formatPosition } from '../../common/schemas/position.js';
import { importPlaces } from '../../server/features/place-import/importPlaces.js';

export const VIENNA = { lat: 48.2085, lon: 16.3721 };

/** An Overpass node for a café in Vienna. */
export const buildNode = (id, tags, position = VIENNA) => ({
  type: 'node',
  id,
  ...position,
  tags: { amenity: 'cafe', name: `Café ${id}`, ...tags },
});

export const buildExport = elements =>
  JSON.stringify(
    { osm3s: { timestamp_osm_base: '2025-03-25T16:28:00Z' }, elements },
    null,
    1,
  );

/** Fictional places in Vienna. */
export const SAMPLE_ELEMENTS = [
  {
    name: 'Café Löwenzahn',
    'addr:street': 'Blumenstraße',
    'addr:housenumber': '4',
    opening_hours: 'Mo-Sa 08:00-20:00',
    outdoor_seating: 'yes',
  },
  { name: 'Kaffeehaus Amsel', wheelchair: 'yes' },
  {
    name: 'Zum Zaunkönig',
    amenity: 'restaurant',
    'addr:street': 'Am Hof',
    'diet:vegetarian': 'yes',
    cuisine: 'austrian',
  },
  {
    name: 'Nachtigall',
    amenity: 'bar',
    'addr:street': 'Wollzeile',
    opening_hours: '18:00-02:00',
  },
  {
    name: 'Bäckerei Fink',
    amenity: undefined,
    shop: 'bakery',
    'addr:street': 'Graben',
  },
  {
    name: 'Eissalon Schwalbe',
    amenity: 'ice_cream',
    'addr:street': 'Tuchlauben',
  },
  {
    name: 'Vogelmuseum',
    amenity: undefined,
    tourism: 'museum',
    'addr:street': 'Burgring',
  },
].map((tags, index) =>
  buildNode(index + 1, tags, {
    lat: VIENNA.lat + index / 1000,
    lon: VIENNA.lon,
  }),
);

/** Runs `callback(filePath)` while a temporary file holds `content`. */
export const withExportFile = async (
  content,
  callback,
  fileName = 'export.json',
) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'wrenway-export-'));
  try {
    const filePath = path.join(directory, fileName);
    await writeFile(filePath, content);
    return await callback(filePath);
  } finally {
    await rm(directory, { recursive: true });
  }
};

export const importContent = (server, cityQuery, content) =>
  withExportFile(content, filePath =>
    importPlaces(server.db, { cityQuery, filePath }),
  );

export const importElements = (server, cityQuery, elements) =>
  importContent(server, cityQuery, buildExport(elements));

export const buildCityDetails = overrides => ({
  name: `Town ${randomUUID()}`,
  countryCode: 'AT',
  timeZone: 'Europe/Vienna',
  position: formatPosition(VIENNA),
  ...overrides,
});

/** Creates an editor and a city of its own at Vienna's position, with calls on that city. */
export const createEditedCity = async (server, details) => {
  const editor = await server.createMember({ role: 'editor' });
  const cityId = randomUUID();
  const cityPath = `/v1/editor/cities/${cityId}`;
  const { city } = (await editor.put(cityPath, buildCityDetails(details))).body;

  const putPlace = ({ id = randomUUID(), ...values } = {}) =>
    editor.put(`${cityPath}/places/${id}`, {
      status: 'published',
      name: 'Café Amsel',
      section: 'eatDrink',
      category: 'cafe',
      tip: 'Ask for the window seat.',
      address: 'Graben 1',
      position: formatPosition(VIENNA),
      ...values,
    });

  return {
    editor,
    city,
    cityId,
    cityPath,
    putPlace,
    createPlace: async values => (await putPlace(values)).body.place,
    putStatus: (placeIds, status) =>
      editor.put(`${cityPath}/place-status`, { placeIds, status }),
    readGuide: async () => (await editor.get(`/v1/guides/${cityId}`)).body,
    listPlaces: async () =>
      (await editor.get(`${cityPath}/places`)).body.places,
    listCandidates: async params =>
      (
        await editor.get(
          `${cityPath}/candidates?${new URLSearchParams(params)}`,
        )
      ).body.items,
  };
};

export const openEditorConsole = async phone => {
  await phone.openTab('Profile');
  await phone.tapButton(/^Editor console/);
};
