const camelCaseNames = new Map();

const toCamelCase = columnName => {
  if (!camelCaseNames.has(columnName)) {
    camelCaseNames.set(
      columnName,
      columnName.replace(/_([a-z])/g, (_match, letter) => letter.toUpperCase()),
    );
  }
  return camelCaseNames.get(columnName);
};

const renameColumns = row => {
  const renamedRow = {};
  for (const columnName in row)
    renamedRow[toCamelCase(columnName)] = row[columnName];
  return renamedRow;
};

/** Returns the rows with camelCase keys. `statement` is SQL, or `{ name, text }` to prepare it. */
export const queryRows = async (db, statement, values) => {
  const { rows } = await db.query(
    typeof statement === 'string'
      ? { text: statement, values }
      : { ...statement, values },
  );
  return rows.map(renameColumns);
};

/** Returns the first row with camelCase keys, or null. */
export const queryRow = async (db, statement, values) => {
  const [row] = await queryRows(db, statement, values);
  return row ?? null;
};

/** Blocks until no other transaction holds `lockName`. The lock ends with `transaction`. */
export const acquireLock = (transaction, lockName) =>
  transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    lockName,
  ]);
