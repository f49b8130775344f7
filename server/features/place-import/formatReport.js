import { MAX_CITY_DISTANCE_KM } from '../../../common/schemas/editorPlaces.js';
import { formatCityName } from './resolveCity.js';

const MAX_EXAMPLE_COUNT = 3;

const SKIP_REASONS = {
  curated: 'already curated or removed, and left as it is',
  noCategory: 'no tag that maps to a guide category',
  noName: 'no name',
  noSourceId: 'no OpenStreetMap type and id',
  noPosition:
    'no position (needs numeric coordinates; export with "out center;")',
  inaccessible: 'tagged as closed or private',
  tooFar: `more than ${MAX_CITY_DISTANCE_KM} km from the city`,
  duplicate: 'repeated in the file',
};

/** Returns a line for each skip reason in `records`, with its count and first source ids. */
export const formatSkippedRecords = records =>
  Object.entries(SKIP_REASONS).flatMap(([skipReason, description]) => {
    const matches = records.filter(record => record.skipReason === skipReason);
    if (matches.length === 0) return [];
    const sourceIds = matches.map(record => record.sourceId).filter(Boolean);
    const examples =
      sourceIds.slice(0, MAX_EXAMPLE_COUNT).join(', ') +
      (sourceIds.length > MAX_EXAMPLE_COUNT ? ', ...' : '');
    return `  ${matches.length} ${description}${examples && `: ${examples}`}`;
  });

export const formatReport = result =>
  [
    `City: ${formatCityName(result.city)}`,
    `Added: ${result.addedCount}`,
    `Updated: ${result.updatedCount}`,
    `Unchanged: ${result.unchangedCount}`,
    `Skipped: ${result.skippedRecords.length}`,
    ...formatSkippedRecords(result.skippedRecords),
  ].join('\n');
