import { PAGE_SIZE } from '../../common/limits.js';
import { saveQuizResult } from '../../server/features/quiz/queries.js';
import { createConnection } from '../support/connections.js';
import {
  addTrip,
  addWishCity,
  buildAnswers,
  createSwapPair,
  listAllCards,
} from '../support/matching.js';
import { waitUntil } from '../support/waitUntil.js';
import { setUpServer } from './support/setUpServer.js';

const SEGMENTS = ['swaps', 'same-destination', 'followed'];

const server = setUpServer();
let viewer;
let member;

beforeEach(async () => {
  await server.db.query('DELETE FROM trips; DELETE FROM wish_cities');
  server.clock.setTime('2027-05-01T12:00:00Z');
  [viewer, member] = await createSwapPair(server);
});

const addJuneTrip = (traveler, startDay, endDay, fields) =>
  addTrip(server, traveler, {
    startDate: `2027-06-${startDay}`,
    endDate: `2027-06-${endDay}`,
    ...fields,
  });

const followMember = followee =>
  server.db.query('INSERT INTO follows VALUES ($1, $2, $3)', [
    viewer.id,
    followee.id,
    server.clock.now(),
  ]);

describe('Swaps', () => {
  test('a one-way wish is no match', async () => {
    await member.delete(`/v1/wish-cities/${await server.findCityId('Lisbon')}`);
    expect(await listAllCards(viewer, 'swaps')).toEqual([]);
  });

  test('a match follows a change of home city', async () => {
    await addWishCity(server, viewer, 'Tokyo');
    await viewer.delete(`/v1/wish-cities/${await server.findCityId('Seoul')}`);
    await member.put('/v1/me/profile', {
      displayName: 'Bo-ra',
      homeCityId: await server.findCityId('Tokyo'),
    });
    expect(await listAllCards(viewer, 'swaps')).toMatchObject([
      { match: { memberCity: { name: 'Tokyo' } } },
    ]);
  });
});

describe('Same destination', () => {
  const listMatches = async () =>
    (await listAllCards(viewer, 'same-destination')).map(card => card.match);

  beforeEach(() => addJuneTrip(viewer, '01', '05'));

  test('1–5 June and 6–9 June do not match', async () => {
    await addJuneTrip(member, '06', '09');
    expect(await listMatches()).toEqual([]);
  });

  test('1–5 June and 5–9 June share one day', async () => {
    await addJuneTrip(member, '05', '09');
    expect(await listMatches()).toMatchObject([
      { startDate: '2027-06-05', endDate: '2027-06-05' },
    ]);
  });

  test("shared days start on the destination's current date", async () => {
    await addJuneTrip(member, '01', '09');
    server.clock.setTime('2027-06-02T22:00:00Z');
    expect(await listMatches()).toMatchObject([{ startDate: '2027-06-03' }]);
  });

  test('a member with two matching trips has one card, for the longer overlap', async () => {
    await addJuneTrip(member, '01', '01');
    await addJuneTrip(member, '03', '09');
    expect(await listMatches()).toMatchObject([
      { startDate: '2027-06-03', endDate: '2027-06-05' },
    ]);
  });

  test('a trip inserted during a quiz retake gets the new scores', async () => {
    let tripInsertion;
    await server.db.runTransaction(async transaction => {
      await saveQuizResult(transaction, {
        userId: member.id,
        answers: buildAnswers({ pace: 4 }),
      });
      tripInsertion = addJuneTrip(member, '01', '05');
      await waitUntil(async () => {
        const { rowCount } = await server.db.query(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        );
        return rowCount > 0;
      });
    });
    await tripInsertion;
    expect(await listMatches()).toMatchObject([{ score: 75 }]);
  });
});

test('a followed member with no match has a card with a score', async () => {
  await server.db.query('DELETE FROM wish_cities');
  await followMember(member);
  expect(await listAllCards(viewer, 'followed')).toMatchObject([
    { score: 100, match: null },
  ]);
});

describe.each(SEGMENTS)('the %s segment', segment => {
  beforeEach(async () => {
    await addJuneTrip(viewer, '10', '12');
    await addJuneTrip(member, '03', '27');
    await followMember(member);
  });

  test('a card has the follow and connection state', async () => {
    await createConnection(server, viewer, member, 'pending');
    expect(await listAllCards(viewer, segment)).toMatchObject([
      {
        id: member.id,
        isFollowing: true,
        connection: { state: 'pending', isRequester: true },
      },
    ]);
  });

  test('a retake changes the score, and 83.5 rounds up', async () => {
    await member.put('/v1/me/quiz', {
      answers: buildAnswers({ pace: 2, social: 2 }),
    });
    expect(await listAllCards(viewer, segment)).toMatchObject([{ score: 84 }]);
  });

  test('a card has no email address, birth date, other wish or unshared trip date', async () => {
    await addWishCity(server, member, 'Nairobi');
    const [card] = await listAllCards(viewer, segment);
    expect(JSON.stringify(card)).not.toMatch(
      /@|1992-04-17|Nairobi|2027-06-03|2027-06-27/,
    );
  });

  test('pages of tied members neither repeat nor skip', async () => {
    const memberIds = [member.id];
    while (memberIds.length <= PAGE_SIZE + 1) {
      const tiedMember = await server.createMember({ homeCity: 'Seoul' });
      await addWishCity(server, tiedMember, 'Lisbon');
      await addJuneTrip(tiedMember, '03', '27');
      await followMember(tiedMember);
      memberIds.push(tiedMember.id);
    }
    const cards = await listAllCards(viewer, segment);
    expect(cards.map(card => card.id).sort()).toEqual(memberIds.sort());
  });

  test('a malformed cursor is refused', async () => {
    expect(
      (await viewer.get(`/v1/discover/${segment}?cursor=e30`)).status,
    ).toBe(400);
  });
});
