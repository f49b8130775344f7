import { serializeMember } from '../members/serializers.js';

export const isUnavailable = view => view.state === 'blocked' || !view.member;

/** `view` comes from viewQueries.js. A block, a suspension and a deletion all read the same. */
export const serializeConnection = view => {
  if (isUnavailable(view)) return { id: view.id, state: 'unavailable' };
  return {
    id: view.id,
    state: view.state,
    kind: view.kind,
    isRequester: view.isRequester,
    member: serializeMember(view.member),
    activeAt: view.activeAt,
    ...(view.state === 'pending' && { match: view.match ?? null }),
    ...(view.state === 'selfiePending' && {
      gate: { stage: view.gateStage, hasOtherSelfie: view.hasOtherSelfie },
    }),
    ...(view.state === 'verified' && {
      lastMessage: view.lastMessage,
      unreadCount: view.unreadCount,
    }),
  };
};
