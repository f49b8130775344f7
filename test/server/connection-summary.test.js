import { blockConnection } from '../../server/features/connections/blockConnection.js';
import { findConnectionSummaries } from '../../server/features/connections/summary.js';
import { createConnectedPair, getStoredState } from '../support/connections.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

const findSummary = async (viewer, member) => {
  const summaries = await findConnectionSummaries(server.db, {
    viewerId: viewer.id,
    memberIds: [member.id],
  });
  return summaries.get(member.id);
};

test.each([
  ['pending', 'pending', 'pending'],
  ['declined', 'pending', undefined],
  ['selfiePending', 'selfiePending', 'selfiePending'],
  ['verified', 'verified', 'verified'],
  ['blocked', undefined, undefined],
])(
  'state %s reads as %s to the requester and %s to the addressee',
  async (state, requesterState, addresseeState) => {
    const { ana, bea } = await createConnectedPair(server, state);
    expect((await findSummary(ana, bea))?.state).toBe(requesterState);
    expect((await findSummary(bea, ana))?.state).toBe(addresseeState);
  },
);

test.each(['pending', 'declined', 'selfiePending', 'verified', 'blocked'])(
  'blockConnection moves state %s to blocked',
  async state => {
    const { ana, bea, connectionId } = await createConnectedPair(server, state);
    await server.db.runTransaction(transaction =>
      blockConnection(transaction, {
        memberIds: [bea.id, ana.id],
        now: server.clock.now(),
      }),
    );
    expect(await getStoredState(server, connectionId)).toBe('blocked');
  },
);
