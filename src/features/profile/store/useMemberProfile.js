import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';

export const useMemberProfile = createResource({
  name: 'memberProfiles',
  load: memberId => getApi().get(`/v1/members/${memberId}`),
});
