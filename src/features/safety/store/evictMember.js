import { refreshResources } from '../../../services/resource';
import { useMemberProfile } from '../../profile/store/useMemberProfile';

/** Removes a blocked member from the stored data, so that she does not reappear offline. */
export const evictMember = async memberId => {
  await useMemberProfile.remove(memberId);
  refreshResources();
};
