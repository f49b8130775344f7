import { refreshResources } from '../../../services/resource';
import { eraseChat } from '../../chat/store/closedChats';
import { useConnection } from '../../connections/store/useConnection';
import { useConversations } from '../../connections/store/useConversations';
import { useRequests } from '../../connections/store/useRequests';
import { useMatchCards } from '../../discover/store/useMatchCards';
import { useFollowList } from '../../follows/store/useFollowList';
import { usePostcards } from '../../postcards/store/usePostcards';
import { useMemberProfile } from '../../profile/store/useMemberProfile';
import { usePastTrips } from '../../trips/store/usePastTrips';

const MEMBER_LISTS = [
  useConversations,
  useFollowList,
  useMatchCards,
  usePostcards,
  useRequests,
];

const evictListItems = (resource, memberId) =>
  resource.updateItems(items =>
    items.filter(item => (item.member ?? item.author)?.id !== memberId),
  );

const evictChats = async memberId => {
  await useConnection.restoreAll();
  for (const { data } of Object.values(useConnection.useEntries.getState())) {
    if (data?.member?.id === memberId)
      await Promise.all([useConnection.remove(data.id), eraseChat(data.id)]);
  }
};

/** Removes a blocked member from the stored data, so that she does not reappear offline. */
export const evictMember = async memberId => {
  // The block is already saved, so a storage failure must not be reported as a failed block.
  await Promise.allSettled([
    ...MEMBER_LISTS.map(resource => evictListItems(resource, memberId)),
    evictChats(memberId),
    usePastTrips.remove(memberId),
    useMemberProfile.remove(memberId),
  ]);
  refreshResources();
};
