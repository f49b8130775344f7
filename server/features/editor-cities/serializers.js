import { serializeCity } from '../cities/serializers.js';
import { serializeGuideCity } from '../guides/serializers.js';
import { buildOverpassQuery } from '../place-import/tagRules.js';

export const serializeCitySummary = row => ({
  ...serializeCity(row),
  candidateCount: row.candidateCount,
  draftCount: row.draftCount,
  publishedCount: row.publishedCount,
});

export const serializeEditorCity = row => ({
  ...serializeCitySummary(row),
  ...serializeGuideCity(row),
  localName: row.localName,
  countryCode: row.countryCode,
  coverId: row.coverId,
  isInWorldList: row.geonamesId !== null,
  essentials: { ...row.essentials, revision: row.essentialsRevision },
  overpassQuery: buildOverpassQuery(row),
});
