import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';
import { useRefreshOnMessage } from './liveUpdates';

export const useBadges = createResource({
  name: 'badges',
  load: () => getApi().get('/v1/badges'),
});

export const useBadgeCount = () => {
  const { data, refresh } = useBadges();
  useRefreshOnMessage(refresh);
  return data?.totalCount ?? 0;
};
