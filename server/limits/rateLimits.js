import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../http/errors.js';
import { hashWithSecret } from '../secrets.js';

const WINDOW_SECONDS = 3600;

/** Hourly limits, shared by all server processes. A limit is `{ name, maxPerHour }`. */
export const createRateLimits = ({ db, settings, clock }) => {
  const limiters = new Map();

  const getLimiter = ({ name, maxPerHour }) => {
    if (!limiters.has(name)) {
      limiters.set(
        name,
        new RateLimiterPostgres({
          storeClient: db,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
          keyPrefix: name,
          points: maxPerHour,
          duration: WINDOW_SECONDS,
          clearExpiredByTimeout: false,
        }),
      );
    }
    return limiters.get(name);
  };

  // Subjects are email and IP addresses, which are not stored in clear text.
  const hashSubject = subject =>
    hashWithSecret(settings.appSecret, `rate:${subject}`).toString('hex');

  return {
    consume: async (limit, subject) => {
      try {
        await getLimiter(limit).consume(hashSubject(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError(
          429,
          'rateLimited',
          `Rate limit ${limit.name} exceeded: ${limit.maxPerHour} per hour`,
          {
            retryAt: new Date(clock.now().getTime() + rejection.msBeforeNext),
          },
        );
      }
    },
    refund: (limit, subject) => getLimiter(limit).reward(hashSubject(subject)),
    deleteExpired: () =>
      db.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]),
  };
};
