export const followMember = (follower, followee) =>
  follower.put(`/v1/follows/${followee.id}`);

export const blockMember = (blocker, blocked) =>
  blocker.put(`/v1/blocks/${blocked.id}`);

/** Changes the database only: no socket is closed and no event is sent. */
export const suspendMember = (server, { id }) =>
  server.db.query("UPDATE users SET status = 'suspended' WHERE id = $1", [id]);

export const getProfile = async (viewer, member) =>
  (await viewer.get(`/v1/members/${member.id}`)).body;

export const createMembers = (server, memberCount) =>
  Promise.all(Array.from({ length: memberCount }, () => server.createMember()));

/** Follows `nextCursor` to the end, and returns the items of all pages. */
export const listAllItems = async (client, path) => {
  const items = [];
  let cursor = '';
  while (cursor !== null) {
    const { body } = await client.get(`${path}?cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
};

export const listAllIds = async (client, path) =>
  (await listAllItems(client, path)).map(item => item.id);
