import { useRef, useState } from 'react';
import { createResource } from './resource';

const appendPage = (data, page) => {
  const knownIds = new Set(data.items.map(item => item.id));
  return {
    items: [
      ...data.items,
      ...page.items.filter(item => !knownIds.has(item.id)),
    ],
    nextCursor: page.nextCursor,
    pageCount: data.pageCount + 1,
  };
};

const MAX_STORED_ITEM_COUNT = 60;

/**
 * A `createResource` for a cursor-paged list. `loadPage(key, cursor)` resolves to
 * `{ items, nextCursor }`, and every item has an `id`. The hook adds `loadMore`, `isLoadingMore` and
 * `loadMoreError`. `updateItems(changeItems)` changes the items of every key.
 */
export const createPagedResource = ({ name, scope, loadPage }) => {
  const useResource = createResource({
    name,
    scope,
    // Reloads as many pages as are shown, so that a refresh keeps the scroll position.
    load: async (key, previousData) => {
      let data = { items: [], nextCursor: undefined, pageCount: 0 };
      do {
        data = appendPage(data, await loadPage(key, data.nextCursor));
      } while (
        data.nextCursor &&
        data.pageCount < (previousData?.pageCount ?? 1)
      );
      return data;
    },
    toStored: ({ items }) => ({
      items: items.slice(0, MAX_STORED_ITEM_COUNT),
      nextCursor: null,
      pageCount: 1,
    }),
  });

  const usePagedResource = (key = '') => {
    const resource = useResource(key);
    const pendingCursor = useRef(null);
    const [pageRequest, setPageRequest] = useState({});
    const cursor = resource.data?.nextCursor;

    const loadMore = async () => {
      if (!cursor || pendingCursor.current === cursor) return;
      pendingCursor.current = cursor;
      setPageRequest({ cursor });
      try {
        const page = await loadPage(key, cursor);
        await useResource.update(key, data =>
          data?.nextCursor === cursor ? appendPage(data, page) : data,
        );
        setPageRequest({});
      } catch (error) {
        setPageRequest({ cursor, error });
      } finally {
        pendingCursor.current = null;
      }
    };

    const isCurrentRequest = Boolean(cursor) && pageRequest.cursor === cursor;
    return {
      ...resource,
      loadMore,
      isLoadingMore: isCurrentRequest && !pageRequest.error,
      loadMoreError: isCurrentRequest ? pageRequest.error : undefined,
    };
  };

  const updateItems = changeItems =>
    useResource.updateAll(data => ({
      ...data,
      items: changeItems(data.items),
    }));

  return Object.assign(usePagedResource, useResource, { updateItems });
};
