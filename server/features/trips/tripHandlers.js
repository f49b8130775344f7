import {
  MAX_TRIP_COUNT,
  MAX_UPCOMING_TRIP_COUNT,
} from '../../../common/schemas/trips.js';
import { CountLimitError, NotFoundError } from '../../http/errors.js';
import { requireCity } from '../cities/queries.js';
import { assertVisible } from '../members/visibility.js';
import {
  countTrips,
  deleteTrip,
  listTrips,
  listVisiblePastTrips,
  lockProfile,
  upsertTrip,
} from './queries.js';
import { serializePastTrip, serializeTrip } from './serializers.js';

const assertTripLimits = ({ tripCount, upcomingTripCount }) => {
  if (tripCount > MAX_TRIP_COUNT)
    throw new CountLimitError('tripLimit', 'Trip', MAX_TRIP_COUNT);
  if (upcomingTripCount > MAX_UPCOMING_TRIP_COUNT)
    throw new CountLimitError(
      'upcomingTripLimit',
      'Upcoming trip',
      MAX_UPCOMING_TRIP_COUNT,
    );
};

export const readTrips = async ({ user }, { db, clock }) => {
  const rows = await listTrips(db, { userId: user.id, now: clock.now() });
  return { trips: rows.map(serializeTrip) };
};

export const saveTrip = ({ user, params, body }, { db, clock }) =>
  db.runTransaction(async transaction => {
    const userId = user.id;
    const now = clock.now();
    await lockProfile(transaction, { userId });
    await requireCity(transaction, { cityId: body.cityId });
    const trip = await upsertTrip(transaction, {
      ...body,
      tripId: params.tripId,
      userId,
      now,
    });
    if (!trip) throw new NotFoundError('Trip');
    // Counted after the write, so that an edit or a retry at the limit is accepted.
    assertTripLimits(await countTrips(transaction, { userId, now }));
    return { trip: serializeTrip(trip) };
  });

export const removeTrip = async ({ user, params }, { db }) => {
  await deleteTrip(db, { userId: user.id, tripId: params.tripId });
};

export const readPastTrips = async ({ user, params }, { db, clock }) => {
  const pair = { viewerId: user.id, memberId: params.memberId };
  await assertVisible(db, pair);
  const rows = await listVisiblePastTrips(db, { ...pair, now: clock.now() });
  return { trips: rows.map(serializePastTrip) };
};
