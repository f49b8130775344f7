import { act, renderHookAsync } from '@testing-library/react-native';
import { createPagedResource } from '../../../src/services/pagedResource';
import { ServiceError } from '../../../src/services/ServiceError';
import { flushPromises, setUpServices } from '../support/services';

const buildPage = (ids, nextCursor = null) => ({
  items: ids.map(id => ({ id })),
  nextCursor,
});

const renderList = async () => {
  setUpServices();
  const pages = {
    first: buildPage([1, 2], 'second'),
    second: buildPage([3, 4]),
  };
  const loadPage = jest.fn(async (_key, cursor = 'first') => pages[cursor]);
  const useList = createPagedResource({ name: 'list', loadPage });
  const { result } = await renderHookAsync(() => useList());
  await act(flushPromises);
  const listIds = () => result.current.data.items.map(item => item.id);
  return { listIds, loadPage, pages, result };
};

test('lists an item once if it moved to the next page', async () => {
  const { listIds, pages, result } = await renderList();
  pages.second = buildPage([2, 3]);
  await act(result.current.loadMore);
  expect(listIds()).toEqual([1, 2, 3]);
});

test('requests a page once for simultaneous loadMore calls', async () => {
  const { loadPage, result } = await renderList();
  const { loadMore } = result.current;
  loadPage.mockClear();
  await act(() => Promise.all([loadMore(), loadMore()]));
  expect(loadPage).toHaveBeenCalledTimes(1);
});

test('reloads every shown page on a refresh', async () => {
  const { listIds, pages, result } = await renderList();
  await act(result.current.loadMore);
  pages.second = buildPage([4]);
  await act(result.current.refresh);
  expect(listIds()).toEqual([1, 2, 4]);
});

test('loads a failed page on the next loadMore', async () => {
  const { listIds, loadPage, result } = await renderList();
  loadPage.mockRejectedValueOnce(new ServiceError({ code: 'unavailable' }));
  await act(result.current.loadMore);
  expect(result.current.loadMoreError.code).toBe('unavailable');

  await act(result.current.loadMore);
  expect(listIds()).toEqual([1, 2, 3, 4]);
});
