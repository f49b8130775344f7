import { acquireLock, queryRow } from '../../db/rows.js';
import { InputError, NotFoundError } from '../../http/errors.js';
import { selectCityJson } from '../cities/queries.js';

/** SQL for the input of `serializeMember`. `alias` names a row of `visible_members`. */
export const buildMemberJson = alias => `json_build_object(
  'id', ${alias}.id, 'displayName', ${alias}.display_name, 'photoId', ${alias}.photo_id,
  'personalityType', ${alias}.personality_type,
  'homeCity', ${selectCityJson(`${alias}.home_city_id`)})`;

export const assertVisible = async (db, { viewerId, memberId }) => {
  const { canSee } = await queryRow(db, 'SELECT can_see($1, $2)', [
    viewerId,
    memberId,
  ]);
  if (!canSee) throw new NotFoundError('Member');
};

/**
 * Serializes blocks, follows and connection changes between two members, and delays the deletion of
 * either account until `transaction` ends.
 */
export const lockMemberPair = async (
  transaction,
  firstMemberId,
  secondMemberId,
) => {
  const memberIds = [firstMemberId, secondMemberId].sort();
  await transaction.query(
    'SELECT FROM users WHERE id = ANY($1) ORDER BY id FOR KEY SHARE',
    [memberIds],
  );
  await acquireLock(transaction, `pair:${memberIds.join(':')}`);
};

export const assertOtherMember = ({ viewerId, memberId }) => {
  if (viewerId === memberId)
    throw new InputError({ memberId: { code: 'ownAccount' } });
};
