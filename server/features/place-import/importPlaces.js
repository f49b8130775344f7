import { startGuide, withLockedCity } from '../editor-cities/queries.js';
import { isNearCity } from '../editor-places/cityArea.js';
import { buildCandidate, classifyRecords } from './buildCandidates.js';
import { getExportYear, listExportRecords } from './exportRecords.js';
import { formatSkippedRecords } from './formatReport.js';
import { findCurationStates, upsertCandidates } from './queries.js';
import { readExportFile } from './readExportFile.js';
import { listMatchingCities, selectCity } from './resolveCity.js';

const storeRecords = async (transaction, { city, records, year }) => {
  const { id: cityId, countryCode } = city;
  const curationStates = await findCurationStates(transaction, { cityId });
  const findSkipReason = ({ skipReason, sourceId, position }) => {
    if (skipReason) return skipReason;
    if (!isNearCity(city, position)) return 'tooFar';
    return curationStates.get(sourceId) ? 'curated' : null;
  };

  const candidates = [];
  const skippedRecords = [];
  for (const record of records) {
    const skipReason = findSkipReason(record);
    if (skipReason)
      skippedRecords.push({ sourceId: record.sourceId, skipReason });
    else candidates.push(buildCandidate(record, { countryCode, year }));
  }

  const writtenCount = await upsertCandidates(transaction, {
    cityId,
    candidates,
  });
  await startGuide(transaction, { cityId });
  const addedCount = candidates.filter(
    candidate => !curationStates.has(candidate.source_id),
  ).length;
  return {
    city,
    addedCount,
    updatedCount: writtenCount - addedCount,
    unchangedCount: candidates.length - writtenCount,
    skippedRecords,
  };
};

/**
 * Adds the export at `filePath` to the candidates of the city `cityQuery`, in one transaction. Returns
 * `{ city, addedCount, updatedCount, unchangedCount, skippedRecords }`.
 */
export const importPlaces = async (db, { cityQuery, filePath }) => {
  const cities = await listMatchingCities(db, { cityQuery });
  const document = await readExportFile(filePath);
  const records = classifyRecords(listExportRecords(document));
  if (records.length === 0)
    throw new Error(
      `File "${filePath}" has no tagged elements. Check the query's area, and end it with "out center;".`,
    );
  const positions = records
    .filter(record => !record.skipReason)
    .map(record => record.position);
  if (positions.length === 0)
    throw new Error(
      [
        `File "${filePath}" has no importable place:`,
        ...formatSkippedRecords(records),
      ].join('\n'),
    );

  const { id: cityId } = selectCity({ cityQuery, cities, positions });
  const year = getExportYear(document);
  return withLockedCity(db, cityId, (transaction, city) =>
    storeRecords(transaction, { city, records, year }),
  );
};
