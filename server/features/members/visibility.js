import { acquireLock, queryRow } from '../../db/rows.js';
import { NotFoundError } from '../../http/errors.js';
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

/** Serializes blocks, follows and connection changes between two members. */
export const lockMemberPair = (transaction, firstMemberId, secondMemberId) =>
  acquireLock(
    transaction,
    `pair:${[firstMemberId, secondMemberId].sort().join(':')}`,
  );
