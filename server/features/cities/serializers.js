import { buildImageUrl } from '../media/serializers.js';

export const serializeCity = row => ({
  id: row.id,
  name: row.name,
  region: row.region,
  country: row.country,
  timeZone: row.timeZone,
  featured: row.featured,
  coverUrl: buildImageUrl(row.coverId),
});
