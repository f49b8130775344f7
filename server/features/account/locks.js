import { queryRow } from '../../db/rows.js';
import { ApiError } from '../../http/errors.js';

/** Throws unless the account is active. Delays its suspension or deletion until `transaction` ends. */
export const lockActiveAccount = async (transaction, { userId }) => {
  const { status } = await queryRow(
    transaction,
    'SELECT status FROM users WHERE id = $1 FOR SHARE',
    [userId],
  );
  if (status === 'deleted')
    throw new ApiError(401, 'unauthorized', 'Account is deleted');
  if (status === 'suspended')
    throw new ApiError(403, 'suspended', 'Account is suspended');
};

/** Runs `callback(transaction)` under `lockActiveAccount`, since the status can change after the access check. */
export const withActiveAccount = (db, userId, callback) =>
  db.runTransaction(async transaction => {
    await lockActiveAccount(transaction, { userId });
    return callback(transaction);
  });
