import { serializeCity } from '../cities/serializers.js';

export const serializeStayInterest = row => ({
  id: row.id,
  city: serializeCity(row.city),
  propertyType: row.propertyType,
  contactPreference: row.contactPreference,
  openedAt: row.openedAt,
});

/** Counts only: an editor does not learn who owns a property. */
export const serializeStayCity = row => ({
  id: row.cityId,
  city: serializeCity(row.city),
  ownerCount: row.ownerCount,
  waitingCount: row.waitingCount,
  propertyCounts: row.propertyCounts,
  announcedAt: row.announcedAt,
});
