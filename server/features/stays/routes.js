import {
  MAX_STAY_INTEREST_COUNT,
  stayInterestSchema,
} from '../../../common/schemas/stays.js';
import { acquireLock } from '../../db/rows.js';
import { CountLimitError } from '../../http/errors.js';
import { withActiveAccount } from '../account/locks.js';
import { requireCity } from '../cities/queries.js';
import { editorRoutes } from './editorRoutes.js';
import {
  deleteStayInterest,
  listStayInterests,
  upsertStayInterest,
} from './queries.js';
import { serializeStayInterest } from './serializers.js';

const withLockedInterests = (db, userId, callback) =>
  withActiveAccount(db, userId, async transaction => {
    await acquireLock(transaction, `stayInterests:${userId}`);
    return callback(transaction);
  });

const readInterests = async ({ user }, { db }) => {
  const interests = await listStayInterests(db, { userId: user.id });
  return { stayInterests: interests.map(serializeStayInterest) };
};

const registerInterest = ({ user: { id: userId }, body }, { db, clock }) =>
  withLockedInterests(db, userId, async transaction => {
    await requireCity(transaction, { cityId: body.cityId });
    await upsertStayInterest(transaction, {
      ...body,
      userId,
      now: clock.now(),
    });
    const interests = await listStayInterests(transaction, { userId });
    // Checked after the insert, so that a repeated request succeeds at the limit.
    if (interests.length > MAX_STAY_INTEREST_COUNT) {
      throw new CountLimitError(
        'stayInterestLimit',
        'Stay interest',
        MAX_STAY_INTEREST_COUNT,
      );
    }
    return { stayInterests: interests.map(serializeStayInterest) };
  });

const withdrawInterest = ({ user, params: { interestId } }, { db }) =>
  withLockedInterests(db, user.id, async transaction => {
    await deleteStayInterest(transaction, { userId: user.id, interestId });
  });

export const routes = [
  {
    method: 'GET',
    path: '/v1/stay-interests',
    access: 'member',
    handle: readInterests,
  },
  {
    method: 'POST',
    path: '/v1/stay-interests',
    access: 'member',
    body: stayInterestSchema,
    handle: registerInterest,
  },
  {
    method: 'DELETE',
    path: '/v1/stay-interests/:interestId',
    access: 'member',
    handle: withdrawInterest,
  },
  ...editorRoutes,
];
