import { createPagedResource } from '../../../services/pagedResource';
import { getApi } from '../../../services/runtime';

const SEGMENT_PATHS = {
  swaps: '/v1/discover/swaps',
  sameDestination: '/v1/discover/same-destination',
  followed: '/v1/discover/followed',
};

export const SEGMENTS = Object.keys(SEGMENT_PATHS);

/** The cards of one of SEGMENTS. */
export const useMatchCards = createPagedResource({
  name: 'matchCards',
  loadPage: (segment, cursor) =>
    getApi().get(SEGMENT_PATHS[segment], { params: { cursor } }),
});
