import { setImmediate } from 'node:timers/promises';
import { DAY_MS } from '../../../common/dates.js';
import { NotFoundError } from '../../http/errors.js';
import { listUtcOffsets } from '../../time.js';
import { findCity } from '../cities/queries.js';
import { IMAGE_CONTENT_TYPE } from '../media/encodeImage.js';
import { compileHours, getFirstCoveredDay } from './compileHours.js';
import { listPublishedPlaces } from './queries.js';
import { serializeGuideCity, serializePlace } from './serializers.js';

const OFFSET_DAY_COUNT = 3 * 365;

const readCoverImage = async ({ db, mediaStore }, coverId) => {
  const content =
    coverId &&
    (await mediaStore.read(db, { imageId: coverId, size: 'medium' }));
  return content
    ? `data:${IMAGE_CONTENT_TYPE};base64,${content.toString('base64')}`
    : null;
};

/** Builds the self-contained document that the phone stores for offline use. */
export const buildGuide = async (context, cityId) => {
  const { db, clock, settings } = context;
  const now = clock.now();
  const city = await findCity(db, { cityId });
  if (!city) throw new NotFoundError('Guide');

  const places = [];
  for (const place of await listPublishedPlaces(db, { cityId })) {
    places.push(
      serializePlace({
        ...place,
        schedule: compileHours(place.hours, {
          countryCode: city.countryCode,
          now,
        }),
      }),
    );
    // compileHours is synchronous, so other requests run between places.
    if (place.hours) await setImmediate();
  }

  return {
    city: serializeGuideCity(city),
    coverImage: await readCoverImage(context, city.coverId),
    utcOffsets: listUtcOffsets(city.timeZone, {
      startMs: getFirstCoveredDay(now) * DAY_MS,
      dayCount: OFFSET_DAY_COUNT,
    }),
    mapStyleUrl: settings.mapStyleUrl,
    essentials: city.essentials,
    water: city.water,
    places,
  };
};
