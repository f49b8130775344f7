import { deleteExpiredCodes } from './queries.js';

export const jobs = [
  {
    name: 'delete-expired-sign-in-data',
    cron: '10 * * * *',
    run: async (_data, { db, clock, rateLimits }) => {
      await deleteExpiredCodes(db, { now: clock.now() });
      await rateLimits.deleteExpired();
    },
  },
];
