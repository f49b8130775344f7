import { serializeCity } from '../cities/serializers.js';
import { calculateExpiry } from './expiry.js';

const serializeOffer = row => ({
  id: row.id,
  cityId: row.cityId,
  title: row.title,
  provider: row.provider,
  discountText: row.discountText,
  validUntil: row.validUntil,
  expiresAt: calculateExpiry(row),
});

export const serializeDeal = row => ({
  ...serializeOffer(row),
  hasCode: row.hasCode,
});

export const serializeDealCity = row => ({
  ...serializeCity(row),
  hasTrip: Boolean(row.nextTrip),
});

export const serializeRedemption = row => ({
  dealId: row.id,
  code: row.code,
  url: row.url,
  expiresAt: calculateExpiry(row),
});

export const serializeEditorDeal = row => ({
  ...serializeOffer(row),
  city: serializeCity(row.city),
  code: row.code,
  url: row.url,
  active: row.active,
  redemptionCount: row.redemptionCount,
});
