import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';

export const useCitySearch = createResource({
  name: 'citySearch',
  scope: 'memory',
  load: async query =>
    (await getApi().get('/v1/cities', { params: { q: query } })).cities,
});
