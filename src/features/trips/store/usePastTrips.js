import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';

/** Another member's past trips. They are not stored, because she can hide them at any time. */
export const usePastTrips = createResource({
  name: 'pastTrips',
  scope: 'memory',
  load: async memberId =>
    (await getApi().get(`/v1/members/${memberId}/trips`)).trips,
});
