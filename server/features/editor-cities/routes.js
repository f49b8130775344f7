import {
  cityDetailsSchema,
  essentialsSchema,
  introductionSchema,
} from '../../../common/schemas/editorCities.js';
import { yup } from '../../../common/schemas/fields.js';
import { ApiError, InputError } from '../../http/errors.js';
import { getUtcOffsetMinutes } from '../../time.js';
import { assertOwnImage } from '../media/queries.js';
import { listCountries } from './countries.js';
import {
  deleteCity,
  deleteGuide,
  getEditorCity,
  listCityUses,
  listEditorCities,
  lockCityForDeletion,
  startGuide,
  updateEssentials,
  updateFeatured,
  updateIntroduction,
  withLockedCity,
} from './queries.js';
import { saveCityDetails } from './saveCityDetails.js';
import { serializeCitySummary, serializeEditorCity } from './serializers.js';

const UNIQUE_VIOLATION = '23505';

const readCountries = async (_input, { db, clock }) => {
  const countries = await listCountries(db);
  const utcOffsets = countries
    .flatMap(country => country.timeZones)
    .map(timeZone => [timeZone, getUtcOffsetMinutes(clock.now(), timeZone)]);
  return { countries, utcOffsets: Object.fromEntries(utcOffsets) };
};

const readCities = async (_input, { db }) => ({
  cities: (await listEditorCities(db)).map(serializeCitySummary),
});

const readCity = async ({ params }, { db }) => ({
  city: serializeEditorCity(await getEditorCity(db, params)),
});

const saveDetails = async ({ params, body }, { db, clock }) => {
  await saveCityDetails(db, { ...params, details: body, now: clock.now() });
  return readCity({ params }, { db });
};

/** Returns a handler that runs `applyChange(transaction, { cityId, ...body })` and responds with the city. */
const createChangeHandler =
  applyChange =>
  ({ params, body }, { db }) =>
    withLockedCity(db, params.cityId, async transaction => {
      await applyChange(transaction, { ...body, ...params });
      return readCity({ params }, { db: transaction });
    });

const saveIntroduction = async (transaction, values) => {
  await assertOwnImage(transaction, {
    imageId: values.coverId,
    ownerId: null,
    kind: 'cover',
    field: 'coverId',
  });
  try {
    await updateIntroduction(transaction, values);
  } catch (error) {
    if (error.code !== UNIQUE_VIOLATION) throw error;
    // The image is the cover of another city.
    throw new InputError({ coverId: { code: 'image' } });
  }
};

const saveEssentials = async (
  transaction,
  { cityId, revision, ...essentials },
) => {
  if (!(await updateEssentials(transaction, { cityId, essentials, revision })))
    throw new ApiError(
      409,
      'essentialsChanged',
      `Essentials revision ${revision} is outdated`,
    );
};

const saveFeatured = async (transaction, { cityId, featured }) => {
  const { publishedCount } = await getEditorCity(transaction, { cityId });
  if (featured && publishedCount === 0)
    throw new ApiError(409, 'guideEmpty', 'City has no published place');
  await updateFeatured(transaction, { cityId, featured });
};

const readUses = async ({ params }, { db }) => ({
  uses: await listCityUses(db, params),
});

const removeCity = ({ params }, { db }) =>
  db.runTransaction(async transaction => {
    const city = await lockCityForDeletion(transaction, params);
    if (!city) return;
    const uses = await listCityUses(transaction, params);
    if (uses.length > 0)
      throw new ApiError(
        409,
        'cityInUse',
        `City is referenced by ${uses.join(', ')}`,
        { uses },
      );
    // Members must still be able to choose a city of the world list as a home or a destination.
    if (city.geonamesId) await deleteGuide(transaction, params);
    else await deleteCity(transaction, params);
  });

const CITY_PATH = '/v1/editor/cities/:cityId';

export const routes = [
  { method: 'GET', path: '/v1/editor/countries', handle: readCountries },
  { method: 'GET', path: '/v1/editor/cities', handle: readCities },
  { method: 'GET', path: CITY_PATH, handle: readCity },
  {
    method: 'PUT',
    path: CITY_PATH,
    body: cityDetailsSchema,
    handle: saveDetails,
  },
  { method: 'DELETE', path: CITY_PATH, handle: removeCity },
  { method: 'GET', path: `${CITY_PATH}/uses`, handle: readUses },
  {
    method: 'PUT',
    path: `${CITY_PATH}/guide`,
    handle: createChangeHandler(startGuide),
  },
  {
    method: 'PUT',
    path: `${CITY_PATH}/introduction`,
    body: introductionSchema,
    handle: createChangeHandler(saveIntroduction),
  },
  {
    method: 'PUT',
    path: `${CITY_PATH}/essentials`,
    body: essentialsSchema,
    handle: createChangeHandler(saveEssentials),
  },
  {
    method: 'PUT',
    path: `${CITY_PATH}/featured`,
    body: yup.object({ featured: yup.boolean().required() }),
    handle: createChangeHandler(saveFeatured),
  },
].map(route => ({ ...route, access: 'editor' }));
