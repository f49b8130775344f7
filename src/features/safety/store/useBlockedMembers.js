import { createPagedResource } from '../../../services/pagedResource';
import { getApi } from '../../../services/runtime';
import { evictMember } from './evictMember';

export const useBlockedMembers = createPagedResource({
  name: 'blockedMembers',
  loadPage: (_key, cursor) =>
    getApi().get('/v1/blocks', { params: { cursor } }),
});

export const blockMember = async memberId => {
  await getApi().put(`/v1/blocks/${memberId}`);
  await evictMember(memberId);
};

export const unblockMember = async memberId => {
  await getApi().delete(`/v1/blocks/${memberId}`);
  await useBlockedMembers.update(
    '',
    list =>
      list && {
        ...list,
        items: list.items.filter(item => item.id !== memberId),
      },
  );
};
