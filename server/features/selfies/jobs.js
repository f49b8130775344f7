import { DAY_MS } from '../../../common/dates.js';
import {
  MAX_GATE_IDLE_DAYS,
  SELFIE_RETENTION_DAYS,
} from '../../../common/schemas/connections.js';
import { announceGateChange } from '../connections/announcements.js';
import { deleteImages, deleteImagesInBatches } from '../media/images.js';
import { lockMemberPair } from '../members/visibility.js';
import {
  closeOrphanedGates,
  deleteIdleSelfies,
  listExpiredImageIds,
  listIdleGates,
} from './queries.js';

/** Erases the selfies and confirmations of `connection`, so that both members start at the camera again. */
const resetIdleGate = async (context, { connection, idleSince }) => {
  const { db, mediaStore } = context;
  const { id: connectionId, requesterId, addresseeId } = connection;
  await db.runTransaction(async transaction => {
    await lockMemberPair(transaction, requesterId, addresseeId);
    const imageIds = await deleteIdleSelfies(transaction, {
      connectionId,
      idleSince,
    });
    await deleteImages(transaction, { mediaStore, imageIds });
  });
  announceGateChange(context, connection);
};

export const eraseExpiredSelfies = async (_data, context) => {
  const { db, clock } = context;
  const now = clock.now();
  const closedBefore = new Date(now.getTime() - SELFIE_RETENTION_DAYS * DAY_MS);
  const idleSince = new Date(now.getTime() - MAX_GATE_IDLE_DAYS * DAY_MS);

  await closeOrphanedGates(db, { now });
  await deleteImagesInBatches(context, (transaction, limit) =>
    listExpiredImageIds(transaction, { closedBefore, limit }),
  );
  for (const connection of await listIdleGates(db, { idleSince }))
    await resetIdleGate(context, { connection, idleSince });
};

export const jobs = [
  {
    name: 'erase-expired-selfies',
    cron: '40 * * * *',
    run: eraseExpiredSelfies,
  },
];
