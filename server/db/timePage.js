import { PAGE_SIZE } from '../../common/limits.js';
import {
  buildPage,
  decodeCursor,
  timeCursorSchema,
} from '../http/pagination.js';
import { queryRows } from './rows.js';

/** Returns one page of the rows of `sql`, newest first. `sql` must select `id` and `created_at`. */
export const queryTimePage = async (
  db,
  { sql, values, cursor, serializeRow },
) => {
  const sortKeys = decodeCursor(cursor, timeCursorSchema);
  const cursorCondition = sortKeys
    ? `WHERE (created_at, id) < ($${values.length + 1}, $${values.length + 2})`
    : '';
  const rows = await queryRows(
    db,
    `SELECT * FROM (${sql}) entries ${cursorCondition}
     ORDER BY created_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
    sortKeys ? [...values, sortKeys.time, sortKeys.id] : values,
  );
  return buildPage(rows, {
    serializeRow,
    getSortKeys: row => ({ time: row.createdAt, id: row.id }),
  });
};
