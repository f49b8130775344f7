import { createPagedResource } from '../../../services/pagedResource';
import { getApi } from '../../../services/runtime';

export const useConversations = createPagedResource({
  name: 'conversations',
  loadPage: (_key, cursor) =>
    getApi().get('/v1/connections', { params: { cursor } }),
});
