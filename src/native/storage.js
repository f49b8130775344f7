import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Android cannot read a row over about 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8.
export const CHUNK_LENGTH = 400_000;

const database = createAsyncStorage('wrenway');

const buildRowKey = (key, index) => `${index}/${key}`;

const listRows = async () =>
  (await database.getAllKeys()).map(rowKey => {
    const [index, ...keyParts] = rowKey.split('/');
    return { rowKey, key: keyParts.join('/'), index: Number(index) };
  });

const removeRows = async shouldRemove => {
  const rows = (await listRows()).filter(shouldRemove);
  if (rows.length > 0) await database.removeMany(rows.map(row => row.rowKey));
};

const isLastChunk = chunk => chunk.length < CHUNK_LENGTH;

const splitIntoChunks = text => {
  if (isLastChunk(text)) return [text];
  // Half of a surrogate pair does not survive the conversion to UTF-8.
  const endsInsidePair = text.codePointAt(CHUNK_LENGTH - 1) > 0xffff;
  const end = endsInsidePair ? CHUNK_LENGTH + 1 : CHUNK_LENGTH;
  return [text.slice(0, end), ...splitIntoChunks(text.slice(end))];
};

const readValue = async (key, index = 0) => {
  const chunk = await database.getItem(buildRowKey(key, index));
  if (chunk === null || isLastChunk(chunk)) return chunk;
  return chunk + (await readValue(key, index + 1));
};

const writeValue = async (key, text) => {
  const chunks = splitIntoChunks(text);
  // setMany is one transaction. Surplus rows of a longer value follow the last chunk, so are never read.
  await database.setMany(
    Object.fromEntries(
      chunks.map((chunk, index) => [buildRowKey(key, index), chunk]),
    ),
  );
  await removeRows(row => row.key === key && row.index >= chunks.length);
};

let lastOperation = Promise.resolve();

// Operations run in call order, so that a read never mixes the chunks of two writes.
const enqueueOperation = operation => {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => {});
  return result;
};

export const storage = {
  getItem: key => enqueueOperation(() => readValue(key)),
  setItem: (key, text) => enqueueOperation(() => writeValue(key, text)),
  removeMany: keys =>
    enqueueOperation(() => removeRows(row => keys.includes(row.key))),
  getAllKeys: async () =>
    (await enqueueOperation(listRows))
      .filter(row => row.index === 0)
      .map(row => row.key),
};
