import { serializeCity } from '../cities/serializers.js';

/** A trip as its owner sees it. */
export const serializeTrip = row => ({
  id: row.id,
  city: serializeCity(row.city),
  startDate: row.startDate,
  endDate: row.endDate,
  purpose: row.purpose,
  visibility: row.visibility,
  isPast: row.isPast,
});

/** A past trip as another member sees it: the month, and no dates. */
export const serializePastTrip = row => ({
  id: row.id,
  city: serializeCity(row.city),
  month: row.month,
  purpose: row.purpose,
});
