import { randomUUID } from 'node:crypto';
import { addDays, toUtcDate } from '../../common/dates.js';
import { upsertDeal } from '../../server/features/deals/queries.js';

/** Returns a valid request body for a deal in the city named `city`. */
export const buildDealBody = async (
  server,
  { city = 'Lisbon', ...overrides } = {},
) => ({
  cityId: await server.findCityId(city),
  title: 'Sunset sail',
  provider: 'Sample Tours',
  discountText: '20% off',
  code: 'SAIL20',
  url: 'https://example.com/sail',
  validUntil: addDays(toUtcDate(server.clock.now()), 30),
  active: true,
  ...overrides,
});

/** Inserts a deal without the editor route's checks, so it can be expired. Returns its id. */
export const createDeal = async (server, overrides) => {
  const dealId = randomUUID();
  await upsertDeal(server.db, {
    ...(await buildDealBody(server, overrides)),
    dealId,
    now: server.clock.now(),
  });
  return dealId;
};
