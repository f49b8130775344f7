import { pageQuerySchema } from '../../http/pagination.js';
import {
  assertOtherMember,
  assertVisible,
  lockMemberPair,
} from '../members/visibility.js';
import { deleteFollow, getFollowPage, insertFollow } from './queries.js';

const followMember = ({ user, params: { memberId } }, { db, clock }) =>
  db.runTransaction(async transaction => {
    assertOtherMember({ viewerId: user.id, memberId });
    await lockMemberPair(transaction, user.id, memberId);
    await assertVisible(transaction, { viewerId: user.id, memberId });
    await insertFollow(transaction, {
      followerId: user.id,
      followeeId: memberId,
      now: clock.now(),
    });
  });

const unfollowMember = async ({ user, params }, { db }) => {
  await deleteFollow(db, { followerId: user.id, followeeId: params.memberId });
};

const removeFollower = async ({ user, params }, { db }) => {
  await deleteFollow(db, { followerId: params.memberId, followeeId: user.id });
};

const buildListRoute = listName => ({
  method: 'GET',
  path: `/v1/members/:memberId/${listName}`,
  access: 'member',
  query: pageQuerySchema,
  handle: async ({ user, params: { memberId }, query: { cursor } }, { db }) => {
    await assertVisible(db, { viewerId: user.id, memberId });
    return getFollowPage(db, { viewerId: user.id, memberId, listName, cursor });
  },
});

export const routes = [
  {
    method: 'PUT',
    path: '/v1/follows/:memberId',
    access: 'member',
    handle: followMember,
  },
  {
    method: 'DELETE',
    path: '/v1/follows/:memberId',
    access: 'member',
    handle: unfollowMember,
  },
  {
    method: 'DELETE',
    path: '/v1/followers/:memberId',
    access: 'member',
    handle: removeFollower,
  },
  buildListRoute('followers'),
  buildListRoute('following'),
];
