import { queryRow, queryRows } from '../../db/rows.js';
import { queryTimePage } from '../../db/timePage.js';
import { selectCityJson } from '../cities/queries.js';
import { getEarliestLocalDate, isExpired } from './expiry.js';
import { serializeEditorDeal } from './serializers.js';

/** Selects neither the code nor the link. */
export const listLiveDeals = async (db, { now }) => {
  const deals = await queryRows(
    db,
    `SELECT deals.id, city_id, title, provider, discount_text, valid_until, time_zone,
       code IS NOT NULL AS has_code
     FROM deals JOIN cities ON cities.id = city_id
     WHERE active AND valid_until >= $1
     ORDER BY valid_until, deals.id`,
    [getEarliestLocalDate(now)],
  );
  return deals.filter(deal => !isExpired(deal, now));
};

/** Returns the home city of `userId` first and the rest by name, each with her recent and coming trips. */
export const listDealCities = (db, { userId, cityIds, now }) =>
  queryRows(
    db,
    `SELECT id, name, region, country, time_zone, featured, cover_id,
       ARRAY(
         SELECT json_build_object('startDate', start_date, 'endDate', end_date) FROM trips
         WHERE user_id = $1 AND city_id = cities.id AND end_date >= $3
         ORDER BY start_date) AS trips
     FROM cities WHERE id = ANY ($2)
     ORDER BY id = (SELECT home_city_id FROM profiles WHERE user_id = $1) DESC, name, id`,
    [userId, cityIds, getEarliestLocalDate(now)],
  );

/** Returns null unless the deal is live; otherwise blocks its deletion until `transaction` ends. */
export const lockLiveDeal = async (transaction, { dealId, now }) => {
  const deal = await queryRow(
    transaction,
    `SELECT deals.id, code, url, valid_until, time_zone
     FROM deals JOIN cities ON cities.id = city_id
     WHERE deals.id = $1 AND active FOR KEY SHARE OF deals`,
    [dealId],
  );
  return deal && !isExpired(deal, now) ? deal : null;
};

export const insertRedemption = (db, { dealId, userId, now }) =>
  db.query(
    `INSERT INTO redemptions (deal_id, user_id, redeemed_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [dealId, userId, now],
  );

export const listRedeemedDeals = async (db, { userId, now }) => {
  const deals = await queryRows(
    db,
    `SELECT deals.id, code, url, valid_until, time_zone
     FROM redemptions JOIN deals ON deals.id = deal_id JOIN cities ON cities.id = city_id
     WHERE user_id = $1 AND active AND valid_until >= $2`,
    [userId, getEarliestLocalDate(now)],
  );
  return deals.filter(deal => !isExpired(deal, now));
};

const EDITOR_DEALS_SQL = `
  SELECT deals.*, time_zone, ${selectCityJson('deals.city_id')} AS city,
    (SELECT count(*) FROM redemptions WHERE deal_id = deals.id) AS redemption_count
  FROM deals JOIN cities ON cities.id = city_id`;

export const findEditorDeal = (db, { dealId }) =>
  queryRow(db, `${EDITOR_DEALS_SQL} WHERE deals.id = $1`, [dealId]);

/** Newest first. `searchText` matches the title, provider, code or city name. */
export const getEditorDealPage = (db, { searchText, cursor }) =>
  queryTimePage(db, {
    sql: `${EDITOR_DEALS_SQL}
      WHERE $1 = '' OR strpos(lower(concat_ws(' ', title, provider, code, name)), lower($1)) > 0`,
    values: [searchText],
    cursor,
    serializeRow: serializeEditorDeal,
  });

export const upsertDeal = (db, deal) =>
  db.query(
    `INSERT INTO deals
       (id, city_id, title, provider, discount_text, code, url, valid_until, active, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO UPDATE SET city_id = $2, title = $3, provider = $4, discount_text = $5,
       code = $6, url = $7, valid_until = $8, active = $9`,
    [
      deal.dealId,
      deal.cityId,
      deal.title,
      deal.provider,
      deal.discountText,
      deal.code,
      deal.url,
      deal.validUntil,
      deal.active,
      deal.now,
    ],
  );

/** Returns null if the deal does not exist. */
export const updateDealActivation = (db, { dealId, active }) =>
  queryRow(db, 'UPDATE deals SET active = $2 WHERE id = $1 RETURNING id', [
    dealId,
    active,
  ]);

export const deleteDeal = (db, { dealId }) =>
  db.query('DELETE FROM deals WHERE id = $1', [dealId]);
