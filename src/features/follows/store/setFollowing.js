import { refreshResources } from '../../../services/resource';
import { getApi } from '../../../services/runtime';
import { useMatchCards } from '../../discover/store/useMatchCards';
import { useMemberProfile } from '../../profile/store/useMemberProfile';
import { useFollowList } from './useFollowList';

/** Saves the change, then writes it to every cached card, row and profile of the member. */
export const setFollowing = async ({ memberId, isFollowing }) => {
  const path = `/v1/follows/${memberId}`;
  await (isFollowing ? getApi().put(path) : getApi().delete(path));

  const isMemberItem = item => item.member.id === memberId;
  const updateItem = item =>
    isMemberItem(item) ? { ...item, isFollowing } : item;
  const updateList = list =>
    list.items.some(isMemberItem)
      ? { ...list, items: list.items.map(updateItem) }
      : list;
  await Promise.all([
    useMatchCards.updateAll(updateList),
    useFollowList.updateAll(updateList),
    useMemberProfile.update(
      memberId,
      profile => profile && updateItem(profile),
    ),
  ]);
  refreshResources();
};
