import { DAY_MS } from '../../../common/dates.js';
import { SELFIE_RETENTION_DAYS } from '../../../common/schemas/connections.js';
import { deleteImages } from '../media/images.js';
import { closeOrphanedGates, listExpiredImageIds } from './queries.js';

const BATCH_SIZE = 500;

export const eraseExpiredSelfies = async (_data, { db, clock, mediaStore }) => {
  const now = clock.now();
  const closedBefore = new Date(now.getTime() - SELFIE_RETENTION_DAYS * DAY_MS);
  await closeOrphanedGates(db, { now });

  const eraseBatch = async transaction => {
    const imageIds = await listExpiredImageIds(transaction, {
      closedBefore,
      limit: BATCH_SIZE,
    });
    await deleteImages(transaction, { mediaStore, imageIds });
    return imageIds.length;
  };
  let erasedCount;
  do {
    erasedCount = await db.runTransaction(eraseBatch);
  } while (erasedCount === BATCH_SIZE);
};

export const jobs = [
  {
    name: 'erase-expired-selfies',
    cron: '40 * * * *',
    run: eraseExpiredSelfies,
  },
];
