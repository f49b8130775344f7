import { createPagedResource } from '../../../services/pagedResource';
import { getApi } from '../../../services/runtime';

/** Keyed by direction: received or sent. */
export const useRequests = createPagedResource({
  name: 'requests',
  loadPage: (direction, cursor) =>
    getApi().get('/v1/requests', { params: { direction, cursor } }),
});
