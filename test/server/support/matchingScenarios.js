import fc from 'fast-check';
import { addDays, HOUR_MS } from '../../../common/dates.js';

const FIRST_DATE = '2027-12-26';
const MEMBER_COUNT = 90;

const buildMemberFields = cities => {
  const city = fc.constantFrom(...cities);
  const trip = fc.record({
    city,
    startDate: fc.nat(8).map(dayOffset => addDays(FIRST_DATE, dayOffset)),
    dayCount: fc.integer({ min: 1, max: 9 }),
    visibility: fc.constantFrom(
      'public',
      'public',
      'public',
      'connections',
      'private',
    ),
  });
  // Few distinct values, so that scores tie and end in .25, .5 and .75.
  const axisScore = fc.constantFrom(0, 1, 50, 100);
  return {
    homeCity: city,
    wishCities: fc.subarray(cities, { minLength: 1 }),
    axes: fc.option(fc.tuple(axisScore, axisScore, axisScore, axisScore)),
    trips: fc.array(trip, { maxLength: 6 }),
  };
};

const completeMember = (member, index) => ({
  ...member,
  id: `00000000-0000-4000-8000-${index.toString(16).padStart(12, '0')}`,
  email: `member-${index}@example.test`,
  wishCities: member.wishCities.filter(city => city !== member.homeCity),
});

/** Generates `{ viewer, members, now }`. A member's connection and block are with the viewer. */
export const buildScenarioArbitrary = cities =>
  fc
    .record({
      viewer: fc.record(buildMemberFields(cities)),
      members: fc.array(
        fc.record({
          ...buildMemberFields(cities),
          hiddenReason: fc.oneof(
            { weight: 5, arbitrary: fc.constant(null) },
            {
              weight: 1,
              arbitrary: fc.constantFrom('suspended', 'blocked', 'blocker'),
            },
          ),
          connectionState: fc.constantFrom(
            null,
            'pending',
            'declined',
            'selfiePending',
            'verified',
            'verified',
          ),
          isRequester: fc.boolean(),
        }),
        { minLength: MEMBER_COUNT, maxLength: MEMBER_COUNT },
      ),
      hourOffset: fc.nat(8 * 24),
    })
    .map(({ viewer, members, hourOffset }) => ({
      viewer: completeMember(viewer, MEMBER_COUNT),
      members: members.map(completeMember),
      now: new Date(Date.parse(FIRST_DATE) + hourOffset * HOUR_MS),
    }));

const buildRowsByTable = (member, viewer) => {
  const { id, email, homeCity, axes, hiddenReason, connectionState } = member;
  const [pace, budget, social, planning] = axes ?? [];
  const [requesterId, addresseeId] = member.isRequester
    ? [id, viewer.id]
    : [viewer.id, id];
  const blocksByReason = {
    blocked: [{ blocker_id: viewer.id, blocked_id: id }],
    blocker: [{ blocker_id: id, blocked_id: viewer.id }],
  };
  return {
    users: [
      {
        id,
        email,
        status: hiddenReason === 'suspended' ? 'suspended' : 'active',
      },
    ],
    profiles: [
      {
        user_id: id,
        display_name: 'Ana',
        birth_date: '1990-01-01',
        home_city_id: homeCity.id,
        personality_type: axes && 'slowWanderer',
        pace,
        budget,
        social,
        planning,
      },
    ],
    wish_cities: member.wishCities.map(city => ({
      user_id: id,
      city_id: city.id,
    })),
    trips: member.trips.map(({ city, startDate, dayCount, visibility }) => ({
      user_id: id,
      city_id: city.id,
      start_date: startDate,
      end_date: addDays(startDate, dayCount - 1),
      purpose: 'leisure',
      visibility,
    })),
    blocks: blocksByReason[hiddenReason] ?? [],
    connections: connectionState
      ? [
          {
            requester_id: requesterId,
            addressee_id: addresseeId,
            kind: 'swap',
            state: connectionState,
          },
        ]
      : [],
  };
};

/** Replaces all members in the database with those of the scenario. */
export const storeScenario = async (db, { viewer, members }) => {
  await db.query(
    'DELETE FROM connections; DELETE FROM sessions; DELETE FROM profiles; DELETE FROM users',
  );
  const rowsByMember = [viewer, ...members].map(member =>
    buildRowsByTable(member, viewer),
  );
  for (const tableName of Object.keys(rowsByMember[0])) {
    const rows = rowsByMember.flatMap(rowsByTable => rowsByTable[tableName]);
    if (rows.length === 0) continue;
    const columns = Object.keys(rows[0]).join(', ');
    await db.query(
      `INSERT INTO ${tableName} (${columns})
       SELECT ${columns} FROM json_populate_recordset(NULL::${tableName}, $1)`,
      [JSON.stringify(rows)],
    );
  }
};
