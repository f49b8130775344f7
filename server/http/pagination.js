import { PAGE_SIZE } from '../../common/limits.js';
import { fields, yup } from '../../common/schemas/fields.js';
import { InputError } from './errors.js';
import { parseInput } from './parseInput.js';

const MAX_CURSOR_LENGTH = 1000;

export const pageQuerySchema = yup.object({
  cursor: fields.line(MAX_CURSOR_LENGTH),
});

/** The cursor of a list ordered by a `timestamptz(3)` column and an id. */
export const timeCursorSchema = yup.object({
  time: yup.date().min(new Date(0)).max(new Date('9999-01-01')).required(),
  id: fields.id().required(),
});

/** Returns the sort keys in `cursor`, validated by `cursorSchema`, or null for the first page. */
export const decodeCursor = (cursor, cursorSchema) => {
  if (!cursor) return null;
  try {
    return parseInput(
      cursorSchema,
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new InputError({ cursor: { code: 'invalid' } });
  }
};

/** Builds `{ items, nextCursor }` from `rows`, which were queried with `LIMIT pageSize + 1`. */
export const buildPage = (
  rows,
  { serializeRow, getSortKeys, pageSize = PAGE_SIZE },
) => ({
  items: rows.slice(0, pageSize).map(row => serializeRow(row)),
  nextCursor:
    rows.length > pageSize
      ? Buffer.from(JSON.stringify(getSortKeys(rows[pageSize - 1]))).toString(
          'base64url',
        )
      : null,
});
