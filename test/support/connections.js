import { insertConnection } from '../../dev/demo/insertConnection.js';
import { uploadImage } from './images.js';
import { waitForJobs } from './waitUntil.js';

/** Inserts a connection in `state`, without selfies, and returns its id. */
export const createConnection = (server, requester, addressee, state) =>
  insertConnection(server.db, {
    requesterId: requester.id,
    addresseeId: addressee.id,
    state,
    activeAt: server.clock.now(),
  });

/** Returns `{ ana, bea, connectionId, path }`: two new members, connected in `state` at Ana's request. */
export const createConnectedPair = async (server, state) => {
  const ana = await server.createMember({ displayName: 'Ana' });
  const bea = await server.createMember({ displayName: 'Bea' });
  const connectionId = await createConnection(server, ana, bea, state);
  return { ana, bea, connectionId, path: `/v1/connections/${connectionId}` };
};

export const requestSwap = (requester, addressee) =>
  requester.post('/v1/connections', { memberId: addressee.id, kind: 'swap' });

/** Uploads a selfie and attaches it. Returns the response, with the uploaded `image`. */
export const sendSelfie = async (member, connectionId) => {
  const image = await uploadImage(member, 'selfie');
  const response = await member.put(`/v1/connections/${connectionId}/selfie`, {
    imageId: image.id,
  });
  return { ...response, image };
};

export const getStoredState = async (server, connectionId) => {
  const { rows } = await server.db.query(
    'SELECT state FROM connections WHERE id = $1',
    [connectionId],
  );
  return rows[0].state;
};

/** Returns the payloads pushed to `member`, once the queue is empty. */
export const listPushes = async (server, member) => {
  await waitForJobs(server.db);
  return server.pushGateway.sentPushes
    .filter(({ userId }) => userId === member.id)
    .map(({ payload }) => payload);
};

export const listRequests = async (member, direction) =>
  (await member.get(`/v1/requests?direction=${direction}`)).body.items;

export const getBadges = async member => (await member.get('/v1/badges')).body;
