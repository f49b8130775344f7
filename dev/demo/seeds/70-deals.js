import { addDays, MINUTE_MS, toUtcDate } from '../../../common/dates.js';
import {
  insertRedemption,
  upsertDeal,
} from '../../../server/features/deals/queries.js';

const MIN_REMAINING_DAYS = 7;

// Every provider is fictional. Columns: city, title, provider, discount, code, link path, valid days.
// prettier-ignore
const DEAL_ROWS = [
  ['lisbon', 'Sunset sail on the Tagus', 'Little Gull Sailing', '20% off', 'TAGUS20', 'tagus-sail', 34],
  ['lisbon', 'Paint your own azulejo', 'Blue Thimble Studio', '€8 off', 'AZUL8', null, 61],
  ['lisbon', 'Sintra day trip in a small group', 'Misty Fern Tours', '15% off', null, 'sintra-day', 96],
  ['rome', 'Early-morning Forum walk', 'Laurel & Lark Walks', '€10 off', 'FORUM10', null, 48],
  ['rome', 'Pasta class in a Trastevere kitchen', 'Three Aunts Cookery', '25% off', 'PASTA25', 'pasta-class', 73],
  ['rome', 'The Appian Way by e-bike', 'Stone Pine Pedals', '2 for 1', null, 'appian-way', 110],
  ['barcelona', 'Modernisme walk with an architect', 'Mosaic Lizard Walks', '20% off', 'EIXAMPLE20', 'modernisme', 41],
  ['barcelona', 'Montserrat by train, with a guided hike', 'Wild Thyme Trails', '€12 off', 'SERRAT12', null, 88],
  ['berlin', 'The Wall by bicycle', 'Linden Spoke Tours', '15% off', 'MAUER15', 'wall-ride', 52],
  ['berlin', 'Evening boat ticket on the Spree', 'Gray Heron Boats', '€6 off', null, 'spree-boat', 80],
  ['seoul', 'Hanbok rental and palace walk', 'Magpie Ribbon Hanbok', '30% off', 'HANBOK30', 'hanbok', 38],
  ['seoul', 'Gwangjang Market tasting tour', 'Persimmon Table Tours', '₩10,000 off', 'SIJANG10', null, 102],
  ['tokyo', 'Tea ceremony in Yanaka', 'Quiet Kettle Tea Room', '¥1,000 off', 'MATCHA1000', 'tea-ceremony', 45],
  ['tokyo', 'Kamakura temples and coast day trip', 'Paper Plover Travel', '10% off', 'KAMAKURA10', null, 120],
];

const DEALS = DEAL_ROWS.map(
  ([city, title, provider, discountText, code, path, dayCount], index) => ({
    // Fixed, so that `refreshSeed` finds a deal after an editor renames it.
    dealId: `de000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    city,
    title,
    provider,
    discountText,
    code,
    url: path && `https://example.com/${path}`,
    dayCount,
  }),
);

export const seedOnce = async ({ db, clock }, { cityIds, memberIds }) => {
  const now = clock.now();
  // The first login has revealed nothing yet.
  const redeemerIds = Object.values(memberIds).filter(
    userId => userId !== memberIds.ines,
  );
  for (const [index, deal] of DEALS.entries()) {
    await upsertDeal(db, {
      ...deal,
      cityId: cityIds[deal.city],
      validUntil: addDays(toUtcDate(now), deal.dayCount),
      active: true,
      now: new Date(now - index * MINUTE_MS),
    });
    const redemptionCount = deal.dayCount % redeemerIds.length;
    for (const userId of redeemerIds.slice(0, redemptionCount))
      await insertRedemption(db, { dealId: deal.dealId, userId, now });
  }
};

/** Extends each sample deal that has expired or is about to. */
export const refreshSeed = async ({ db, clock }) => {
  const today = toUtcDate(clock.now());
  for (const { dealId, dayCount } of DEALS) {
    await db.query(
      'UPDATE deals SET valid_until = $2 WHERE id = $1 AND valid_until < $3',
      [dealId, addDays(today, dayCount), addDays(today, MIN_REMAINING_DAYS)],
    );
  }
};
