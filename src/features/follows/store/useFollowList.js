import { createPagedResource } from '../../../services/pagedResource';
import { refreshResources } from '../../../services/resource';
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

export const setFollowing = async ({ memberId, isFollowing }) => {
  const path = `/v1/follows/${memberId}`;
  await (isFollowing ? getApi().put(path) : getApi().delete(path));
  refreshResources();
};

export const removeFollower = async memberId => {
  await getApi().delete(`/v1/followers/${memberId}`);
  await useFollowList.refresh(buildFollowListKey(getAccountId(), 'followers'));
};
