import fc from 'fast-check';
import { PAGE_SIZE } from '../../common/limits.js';
import { findCity } from '../../server/features/cities/queries.js';
import { listAllCards } from '../support/matching.js';
import { listExpectedCards } from './support/matchingModel.js';
import {
  buildScenarioArbitrary,
  storeScenario,
} from './support/matchingScenarios.js';
import { setUpServer } from './support/setUpServer.js';

// Their calendar dates differ for most of each day.
const CITY_NAMES = ['Auckland', 'Lisbon', 'Los Angeles'];

const server = setUpServer();

const loadCity = async name => {
  const { id, timeZone } = await findCity(server.db, {
    cityId: await server.findCityId(name),
  });
  return { id, timeZone };
};

const summarizeCard = ({ id, score, match }) => ({
  id,
  score,
  cityId: (match.city ?? match.memberCity).id,
  startDate: match.startDate,
  endDate: match.endDate,
});

test.each(['swaps', 'same-destination'])(
  'the matches, scores and order of %s equal those of the reference implementation',
  async segment => {
    const cities = await Promise.all(CITY_NAMES.map(loadCity));
    let maxCardCount = 0;
    await fc.assert(
      fc.asyncProperty(buildScenarioArbitrary(cities), async scenario => {
        await server.db.runTransaction(transaction =>
          storeScenario(transaction, scenario),
        );
        const viewer = await server.signInAs(scenario.viewer.email);
        server.clock.setTime(scenario.now);
        const cards = await listAllCards(viewer, segment);
        expect(cards.map(summarizeCard)).toEqual(
          listExpectedCards(scenario, segment),
        );
        maxCardCount = Math.max(maxCardCount, cards.length);
      }),
      { seed: 2027, numRuns: 40, unbiased: true, endOnFailure: true },
    );
    // Without a second page, the scenarios would not exercise the cursor.
    expect(maxCardCount).toBeGreaterThan(PAGE_SIZE);
  },
);
