import { randomUUID } from 'node:crypto';
import { saveConnection } from '../../server/features/connections/queries.js';

/** Inserts a connection that reached `state` at `activeAt`, and returns its id. */
export const insertConnection = async (
  db,
  { requesterId, addresseeId, kind = 'swap', state, activeAt },
) => {
  const id = randomUUID();
  await saveConnection(db, {
    id,
    requesterId,
    addresseeId,
    kind,
    state,
    isWithdrawn: false,
    wasDeclined: state === 'declined',
    createdAt: activeAt,
    activeAt,
    gateClosedAt: ['verified', 'blocked'].includes(state) ? activeAt : null,
  });
  return id;
};
