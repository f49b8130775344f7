import { addDays, toUtcDate } from '../../../common/dates.js';

// Each row is [memberKey, cityKey, days from today to the start, dayCount, purpose?, visibility?].
const PAST_TRIPS = [
  ['ines', 'barcelona', -48, 4],
  ['ines', 'berlin', -130, 3, 'business', 'connections'],
  ['ines', 'rome', -270, 6],
  ['ines', 'tokyo', -440, 14],
  ['minji', 'tokyo', -40, 5],
  ['minji', 'paris', -160, 8],
  ['minji', 'barcelona', -300, 6, 'leisure', 'connections'],
  ['minji', 'copenhagen', -420, 5],
  ['amara', 'berlin', -35, 3, 'business'],
  ['amara', 'lisbon', -190, 5],
  ['elif', 'barcelona', -95, 5],
  ['freja', 'lisbon', -120, 7],
  ['priya', 'london', -25, 6, 'business'],
  ['priya', 'seoul', -210, 8, 'business'],
  ['margaret', 'rome', -60, 12],
  ['margaret', 'lisbon', -250, 10],
  ['yuki', 'seoul', -70, 4],
  ['yuki', 'rome', -330, 9],
  ['wanjiru', 'tokyo', -305, 7],
  ['niamh', 'berlin', -85, 5],
  ['giulia', 'paris', -55, 4, 'business'],
  ['giulia', 'porto', -230, 6],
  ['camila', 'tokyo', -30, 11, 'business'],
  ['camila', 'istanbul', -180, 8],
  ['seoyeon', 'tokyo', -150, 5],
  ['nadia', 'barcelona', -215, 5, 'business'],
  ['chloe', 'edinburgh', -140, 6],
  ['laia', 'mexicoCity', -110, 15],
  ['haruka', 'london', -200, 9],
  ['lena', 'edinburgh', -175, 12],
  ['denise', 'copenhagen', -185, 7],
  ['marta', 'seoul', -90, 14, 'business'],
];

const UPCOMING_TRIPS = [
  ['ines', 'rome', 14, 7],
  ['minji', 'rome', 18, 6],
  ['amara', 'rome', 13, 5, 'business'],
  ['freja', 'rome', 15, 4],
  ['priya', 'rome', 17, 8, 'business'],
  ['elif', 'rome', 12, 7],
  ['niamh', 'rome', 19, 9],
  ['chloe', 'rome', 14, 5],
  ['wanjiru', 'rome', 20, 4],
  ['ines', 'seoul', 75, 10],
  ['camila', 'seoul', 78, 12, 'business'],
  ['denise', 'seoul', 70, 9],
  ['marta', 'berlin', 30, 6, 'business'],
  ['margaret', 'berlin', 28, 7],
  ['giulia', 'lisbon', 45, 5, 'leisure', 'connections'],
];

const DEMO_TRIPS = [...PAST_TRIPS, ...UPCOMING_TRIPS];

// Fixed ids distinguish the seeded trips from those added in the app.
const getTripId = row =>
  `00000000-0000-4000-8022-${String(DEMO_TRIPS.indexOf(row)).padStart(12, '0')}`;

// Skips a member or city that was deleted.
const upsertTrips = async ({ db, clock }, { memberIds, cityIds }, rows) => {
  const today = toUtcDate(clock.now());
  for (const row of rows) {
    const [memberKey, cityKey, dayOffset, dayCount, purpose, visibility] = row;
    await db.query(
      `INSERT INTO trips (user_id, city_id, start_date, end_date, purpose, visibility, id)
       SELECT user_id, cities.id, $3, $4, $5, $6, $7 FROM profiles, cities
       WHERE user_id = $1 AND cities.id = $2
       ON CONFLICT (id) DO UPDATE SET start_date = $3, end_date = $4`,
      [
        memberIds[memberKey],
        cityIds[cityKey],
        addDays(today, dayOffset),
        addDays(today, dayOffset + dayCount - 1),
        purpose ?? 'leisure',
        visibility ?? 'public',
        getTripId(row),
      ],
    );
  }
};

export const seedOnce = (context, ids) => upsertTrips(context, ids, DEMO_TRIPS);

/** Once one upcoming trip has started, moves all of them forward, so that they still overlap. */
export const refreshSeed = async (context, ids) => {
  const { rowCount: startedTripCount } = await context.db.query(
    'SELECT FROM trips WHERE id = ANY ($1) AND start_date <= $2',
    [UPCOMING_TRIPS.map(getTripId), toUtcDate(context.clock.now())],
  );
  if (startedTripCount > 0) await upsertTrips(context, ids, UPCOMING_TRIPS);
};
