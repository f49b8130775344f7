import { NotFoundError } from '../../http/errors.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { announceConnectionChange } from '../connections/announcements.js';
import { assertOtherMember, lockMemberPair } from '../members/visibility.js';
import { applyBlock } from './applyBlock.js';
import { canBlockMember, deleteBlock, getBlockPage } from './queries.js';

const listBlocks = ({ user, query }, { db }) =>
  getBlockPage(db, { blockerId: user.id, cursor: query.cursor });

const blockMember = async ({ user, params: { memberId } }, context) => {
  assertOtherMember({ viewerId: user.id, memberId });
  const block = {
    blockerId: user.id,
    blockedId: memberId,
    now: context.clock.now(),
  };
  const connection = await context.db.runTransaction(async transaction => {
    await lockMemberPair(transaction, user.id, memberId);
    if (!(await canBlockMember(transaction, block)))
      throw new NotFoundError('Member');
    return applyBlock(transaction, block);
  });
  if (connection) announceConnectionChange(context, connection);
};

const unblockMember = async ({ user, params }, { db }) => {
  await deleteBlock(db, { blockerId: user.id, blockedId: params.memberId });
};

export const routes = [
  {
    method: 'GET',
    path: '/v1/blocks',
    access: 'member',
    query: pageQuerySchema,
    handle: listBlocks,
  },
  {
    method: 'PUT',
    path: '/v1/blocks/:memberId',
    access: 'member',
    handle: blockMember,
  },
  {
    method: 'DELETE',
    path: '/v1/blocks/:memberId',
    access: 'member',
    handle: unblockMember,
  },
];
