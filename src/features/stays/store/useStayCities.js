import { createPagedResource } from '../../../services/pagedResource';
import { getApi } from '../../../services/runtime';

export const useStayCities = createPagedResource({
  name: 'stayCities',
  loadPage: (_key, cursor) =>
    getApi().get('/v1/editor/stays', { params: { cursor } }),
});

export const announceOpening = async cityId => {
  await getApi().put(`/v1/editor/stays/${cityId}/announcement`);
  await useStayCities.refresh();
};
