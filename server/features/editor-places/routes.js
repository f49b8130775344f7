import { DAY_MS } from '../../../common/dates.js';
import {
  CATEGORIES_BY_SECTION,
  SECTIONS,
} from '../../../common/guideTaxonomy.js';
import { MAX_SEARCH_LENGTH } from '../../../common/limits.js';
import {
  hoursField,
  listMissingFields,
  placeSchema,
  placeSelectionSchema,
} from '../../../common/schemas/editorPlaces.js';
import { fields, yup } from '../../../common/schemas/fields.js';
import { ApiError, NotFoundError } from '../../http/errors.js';
import {
  buildPage,
  decodeCursor,
  pageQuerySchema,
} from '../../http/pagination.js';
import { getLocalDate } from '../../time.js';
import { findCity } from '../cities/queries.js';
import { startGuide, withLockedCity } from '../editor-cities/queries.js';
import { compileHours } from '../guides/compileHours.js';
import {
  countCandidatesByCategory,
  listCandidates,
  promoteCandidates,
} from './candidateQueries.js';
import {
  listCuratedPlaces,
  listPlacesById,
  updateSortOrders,
  updateStatus,
} from './queries.js';
import { savePlace } from './savePlace.js';
import { serializeCandidate, serializeEditorPlace } from './serializers.js';

const CANDIDATE_PAGE_SIZE = 40;
const MAX_SMALLINT = 32767;

const searchField = fields.line(MAX_SEARCH_LENGTH).default('');

const candidateCursorSchema = yup.object({
  sourceRank: yup.number().integer().min(0).max(MAX_SMALLINT).required(),
  sortKey: yup.string().defined(),
  id: fields.id().required(),
});

const readCandidates = async ({ params: { cityId }, query }, { db }) => {
  const rows = await listCandidates(db, {
    cityId,
    query: query.q,
    section: query.section,
    category: query.category,
    after: decodeCursor(query.cursor, candidateCursorSchema),
    limit: CANDIDATE_PAGE_SIZE + 1,
  });
  return buildPage(rows, {
    serializeRow: serializeCandidate,
    getSortKeys: ({ sourceRank, sortKey, id }) => ({ sourceRank, sortKey, id }),
    pageSize: CANDIDATE_PAGE_SIZE,
  });
};

const readCandidateCounts = async ({ params: { cityId }, query }, { db }) => ({
  counts: await countCandidatesByCategory(db, { cityId, query: query.q }),
});

const readPlaces = async ({ params }, { db }) => ({
  places: (await listCuratedPlaces(db, params)).map(serializeEditorPlace),
});

const writePlace = ({ params: { cityId, placeId }, body }, { db, clock }) =>
  withLockedCity(db, cityId, async (transaction, city) => {
    const place = await savePlace(transaction, {
      city,
      placeId,
      values: body,
      now: clock.now(),
    });
    await startGuide(transaction, { cityId });
    return { place: serializeEditorPlace(place) };
  });

/** Returns a handler that runs `applyChange(transaction, { ...body, ...params })` and responds with the city's places. */
const createListHandler =
  applyChange =>
  ({ params, body }, { db }) =>
    withLockedCity(db, params.cityId, async transaction => {
      await applyChange(transaction, { ...body, ...params });
      return readPlaces({ params }, { db: transaction });
    });

const changeStatus = async (transaction, { cityId, placeIds, status }) => {
  const places = await listPlacesById(transaction, { cityId, placeIds });
  if (places.length < new Set(placeIds).size) throw new NotFoundError('Place');
  const incompletePlace = places.find(
    place => listMissingFields(place).length > 0,
  );
  if (status === 'published' && incompletePlace) {
    throw new ApiError(
      409,
      'placeIncomplete',
      `Place ${incompletePlace.id} has no ${listMissingFields(incompletePlace).join(' or ')}`,
      { name: incompletePlace.name },
    );
  }
  await updateStatus(transaction, { cityId, placeIds, status });
};

const movePlace = async (transaction, { cityId, placeId, beforePlaceId }) => {
  const places = await listCuratedPlaces(transaction, { cityId });
  const otherIds = places.map(place => place.id).filter(id => id !== placeId);
  const targetIndex = beforePlaceId
    ? otherIds.indexOf(beforePlaceId)
    : otherIds.length;
  if (otherIds.length === places.length || targetIndex === -1)
    throw new NotFoundError('Place');
  await updateSortOrders(transaction, {
    placeIds: otherIds.toSpliced(targetIndex, 0, placeId),
  });
};

const previewHours = async ({ params, query }, { db, clock }) => {
  const city = await findCity(db, params);
  if (!city) throw new NotFoundError('City');
  const now = clock.now();
  return {
    schedule: compileHours(query.hours, { countryCode: city.countryCode, now }),
    today: Date.parse(getLocalDate(now, city.timeZone)) / DAY_MS,
  };
};

export const routes = [
  {
    method: 'GET',
    path: '/candidates',
    query: pageQuerySchema.shape({
      q: searchField,
      section: fields.choice(SECTIONS),
      category: fields.choice(Object.values(CATEGORIES_BY_SECTION).flat()),
    }),
    handle: readCandidates,
  },
  {
    method: 'GET',
    path: '/candidate-counts',
    query: yup.object({ q: searchField }),
    handle: readCandidateCounts,
  },
  {
    method: 'POST',
    path: '/drafts',
    body: placeSelectionSchema,
    handle: createListHandler(promoteCandidates),
  },
  { method: 'GET', path: '/places', handle: readPlaces },
  {
    method: 'PUT',
    path: '/places/:placeId',
    body: placeSchema,
    handle: writePlace,
  },
  {
    method: 'PUT',
    path: '/places/:placeId/order',
    body: yup.object({ beforePlaceId: fields.id().nullable().defined() }),
    handle: createListHandler(movePlace),
  },
  {
    method: 'PUT',
    path: '/place-status',
    body: placeSelectionSchema.shape({
      status: fields.choice(['draft', 'published', 'removed']).required(),
    }),
    handle: createListHandler(changeStatus),
  },
  {
    method: 'GET',
    path: '/schedule',
    query: yup.object({ hours: hoursField }),
    handle: previewHours,
  },
].map(route => ({
  ...route,
  path: `/v1/editor/cities/:cityId${route.path}`,
  access: 'editor',
}));
