import { NotFoundError } from '../../http/errors.js';
import { withActiveAccount } from '../account/locks.js';
import { loadCatalog } from './catalog.js';
import { editorRoutes } from './editorRoutes.js';
import {
  insertRedemption,
  listRedeemedDeals,
  lockLiveDeal,
} from './queries.js';
import {
  serializeDeal,
  serializeDealCity,
  serializeRedemption,
} from './serializers.js';

const readCatalog = async ({ user }, { db, clock }) => {
  const { cities, deals } = await loadCatalog(db, {
    userId: user.id,
    now: clock.now(),
  });
  return {
    cities: cities.map(serializeDealCity),
    deals: deals.map(serializeDeal),
  };
};

const readRedemptions = async ({ user }, { db, clock }) => {
  const deals = await listRedeemedDeals(db, {
    userId: user.id,
    now: clock.now(),
  });
  return { redemptions: deals.map(serializeRedemption) };
};

const redeemDeal = ({ user, params: { dealId } }, { db, clock }) =>
  withActiveAccount(db, user.id, async transaction => {
    const now = clock.now();
    const deal = await lockLiveDeal(transaction, { dealId, now });
    if (!deal) throw new NotFoundError('Deal');
    await insertRedemption(transaction, { dealId, userId: user.id, now });
    return { redemption: serializeRedemption(deal) };
  });

export const routes = [
  { method: 'GET', path: '/v1/deals', access: 'member', handle: readCatalog },
  {
    method: 'GET',
    path: '/v1/redemptions',
    access: 'member',
    handle: readRedemptions,
  },
  {
    method: 'PUT',
    path: '/v1/redemptions/:dealId',
    access: 'member',
    handle: redeemDeal,
  },
  ...editorRoutes,
];
