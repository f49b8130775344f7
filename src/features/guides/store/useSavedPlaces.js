import { useMemo } from 'react';
import { enqueueOutboxItem, useOutboxItems } from '../../../services/outbox';
import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';
import { useIsMember } from '../../../services/session';

const useSyncedPlaces = createResource({
  name: 'savedPlaces',
  load: async () => (await getApi().get('/v1/saved-places')).savedPlaces,
});

const applyChange = (savedPlaces, { placeId, cityId, isSaved }) => [
  ...savedPlaces.filter(saved => saved.placeId !== placeId),
  ...(isSaved ? [{ placeId, cityId }] : []),
];

/** `change` is `{ placeId, cityId, isSaved }`. */
export const changeSavedPlace = change =>
  enqueueOutboxItem({ kind: 'savedPlace', payload: change });

export const sendSavedPlace = async ({ payload }) => {
  const url = `/v1/saved-places/${payload.placeId}`;
  await (payload.isSaved ? getApi().put(url) : getApi().delete(url));
  await useSyncedPlaces.update('', (savedPlaces = []) =>
    applyChange(savedPlaces, payload),
  );
};

/** Returns `{ savedPlaces, savedPlaceIds }`, with the changes that are still in the outbox applied. */
export const useSavedPlaces = () => {
  const { data } = useSyncedPlaces(useIsMember() ? '' : null);
  const outboxItems = useOutboxItems('savedPlace');
  return useMemo(() => {
    const pendingChanges = outboxItems.map(item => item.payload);
    const savedPlaces = pendingChanges.reduce(applyChange, data ?? []);
    return {
      savedPlaces,
      savedPlaceIds: new Set(savedPlaces.map(saved => saved.placeId)),
    };
  }, [data, outboxItems]);
};
