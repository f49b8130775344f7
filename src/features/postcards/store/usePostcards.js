import { createPagedResource } from '../../../services/pagedResource';
import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';

/** Her own postcards and those of the women she follows. */
export const FEED_KEY = 'feed';
export const FOLLOWED_KEY = 'followed';

const LIST_URLS = {
  [FEED_KEY]: '/v1/postcards',
  [FOLLOWED_KEY]: '/v1/postcards?includeOwn=false',
};

/** The key is FEED_KEY, FOLLOWED_KEY or the id of an author. */
export const usePostcards = createPagedResource({
  name: 'postcards',
  loadPage: (key, cursor) =>
    getApi().get(LIST_URLS[key] ?? `/v1/members/${key}/postcards`, {
      params: { cursor },
    }),
});

const useLoadedPostcard = createResource({
  name: 'postcard',
  scope: 'memory',
  load: async postcardId =>
    (await getApi().get(`/v1/postcards/${postcardId}`)).postcard,
});

/** One postcard. Until it loads, and offline, the data is the copy in a list. */
export const usePostcard = postcardId => {
  const resource = useLoadedPostcard(postcardId);
  const listedPostcard = usePostcards.useEntries(entries =>
    Object.values(entries)
      .flatMap(entry => entry.data?.items ?? [])
      .find(postcard => postcard.id === postcardId),
  );
  if (resource.error?.code === 'notFound') return resource;
  return { ...resource, data: resource.data ?? listedPostcard };
};

const excludePostcard = (postcards, postcardId) =>
  postcards.filter(postcard => postcard.id !== postcardId);

export const addCachedPostcard = postcard =>
  Promise.all(
    [FEED_KEY, postcard.author.id].map(key =>
      usePostcards.update(key, (list = { items: [], pageCount: 1 }) => ({
        ...list,
        items: [postcard, ...excludePostcard(list.items, postcard.id)],
      })),
    ),
  );

export const replaceCachedPostcard = postcard =>
  Promise.all([
    useLoadedPostcard.update(postcard.id, () => postcard),
    usePostcards.updateItems(items =>
      items.map(item => (item.id === postcard.id ? postcard : item)),
    ),
  ]);

export const removeCachedPostcard = postcardId =>
  usePostcards.updateItems(items => excludePostcard(items, postcardId));
