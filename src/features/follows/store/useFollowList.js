import { createPagedResource } from '../../../services/pagedResource';
import { getApi } from '../../../services/runtime';
import { getAccountId } from '../../../services/session';

/** `listName` is followers or following. */
export const buildFollowListKey = (memberId, listName) =>
  `${memberId}/${listName}`;

export const useFollowList = createPagedResource({
  name: 'followLists',
  loadPage: (key, cursor) =>
    getApi().get(`/v1/members/${key}`, { params: { cursor } }),
});

export const removeFollower = async memberId => {
  await getApi().delete(`/v1/followers/${memberId}`);
  await useFollowList.update(
    buildFollowListKey(getAccountId(), 'followers'),
    list =>
      list && {
        ...list,
        items: list.items.filter(item => item.member.id !== memberId),
      },
  );
};
