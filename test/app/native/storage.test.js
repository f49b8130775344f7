import { CHUNK_LENGTH, storage } from '../../../src/native/storage';

const mockRows = new Map();
const mockSetMany = jest.fn();

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getAllKeys: async () => [...mockRows.keys()],
    getItem: async key => mockRows.get(key)?.toString() ?? null,
    removeMany: async keys => keys.forEach(key => mockRows.delete(key)),
    setMany: entries => mockSetMany(entries),
  }),
}));

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const LARGE_TEXT = '서'.repeat(CHUNK_LENGTH * 2.5);

beforeEach(() => {
  mockRows.clear();
  // Rows are UTF-8, as in SQLite.
  mockSetMany.mockReset().mockImplementation(async entries => {
    for (const [key, text] of Object.entries(entries))
      mockRows.set(key, Buffer.from(text));
  });
});

test('returns null for a missing key', async () => {
  expect(await storage.getItem('session')).toBeNull();
});

test.each([0, 1, CHUNK_LENGTH - 1, CHUNK_LENGTH, CHUNK_LENGTH * 3 + 1])(
  'returns a value of %i characters whole',
  async length => {
    await storage.setItem('guide', 'a'.repeat(length));
    expect(await storage.getItem('guide')).toHaveLength(length);
  },
);

test('keeps an emoji that spans a chunk boundary', async () => {
  await storage.setItem('guide', `${'a'.repeat(CHUNK_LENGTH - 1)}🐦z`);
  expect((await storage.getItem('guide')).slice(-4)).toBe('a🐦z');
});

test('keeps every row within the size that Android can read', async () => {
  await storage.setItem('guide', LARGE_TEXT);
  const rowSizes = [...mockRows.values()].map(row => row.length);
  expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test('writes a large value in one transaction', async () => {
  await storage.setItem('guide', LARGE_TEXT);
  expect(mockSetMany).toHaveBeenCalledTimes(1);
});

test('keeps the previous value after a failed write', async () => {
  await storage.setItem('guide', 'previous');
  mockSetMany.mockRejectedValueOnce(new Error('Disk full'));
  await expect(storage.setItem('guide', LARGE_TEXT)).rejects.toThrow(
    'Disk full',
  );
  expect(await storage.getItem('guide')).toBe('previous');
});

test('leaves no row of a longer previous value', async () => {
  await storage.setItem('guide', LARGE_TEXT);
  await storage.setItem('guide', 'short');
  expect([...mockRows.values()].map(String)).toEqual(['short']);
});

test('finishes a read before a later write begins', async () => {
  await storage.setItem('guide', LARGE_TEXT);
  const [text] = await Promise.all([
    storage.getItem('guide'),
    storage.setItem('guide', 'a'.repeat(LARGE_TEXT.length)),
  ]);
  expect(new Set(text)).toEqual(new Set('서'));
});

test('lists the key of a large value once', async () => {
  await storage.setItem('device/guide/1', LARGE_TEXT);
  expect(await storage.getAllKeys()).toEqual(['device/guide/1']);
});

test('removes all rows of the given keys and no others', async () => {
  await storage.setItem('guide', LARGE_TEXT);
  await storage.setItem('guide/1', 'kept');
  await storage.removeMany(['guide']);
  expect([...mockRows.values()].map(String)).toEqual(['kept']);
});
