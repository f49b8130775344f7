import { DAY_MS } from '../../common/dates.js';
import { acquireLock, queryRow } from '../db/rows.js';
import { ApiError } from '../http/errors.js';

/**
 * Counts one `action` against a rolling 24-hour window, or throws a 429 with `errorCode` and
 * `retryAt`. Call it in the transaction that performs the action, so a rollback refunds it.
 */
export const consumeDailyLimit = async (
  transaction,
  { userId, action, maxPerDay, errorCode, now },
) => {
  await acquireLock(transaction, `daily:${action}:${userId}`);
  await transaction.query(
    'DELETE FROM daily_actions WHERE user_id = $1 AND action = $2 AND performed_at <= $3',
    [userId, action, new Date(now.getTime() - DAY_MS)],
  );
  const { actionCount, oldestAt } = await queryRow(
    transaction,
    `SELECT count(*) AS action_count, min(performed_at) AS oldest_at
     FROM daily_actions WHERE user_id = $1 AND action = $2`,
    [userId, action],
  );
  if (actionCount >= maxPerDay) {
    throw new ApiError(
      429,
      errorCode,
      `Daily limit for ${action} exceeded: ${maxPerDay} per 24 hours`,
      {
        max: maxPerDay,
        retryAt: new Date(oldestAt.getTime() + DAY_MS),
      },
    );
  }
  await transaction.query('INSERT INTO daily_actions VALUES ($1, $2, $3)', [
    userId,
    action,
    now,
  ]);
};
