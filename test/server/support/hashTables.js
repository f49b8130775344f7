/** Returns a hash of the rows of each table, by table name. city_names is derived from cities. */
export const hashTables = async db => {
  const { rows: tables } = await db.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'city_names'",
  );
  const hashes = {};
  for (const { tablename } of tables) {
    const { rows } = await db.query(
      `SELECT sum(hashtext(entry::text))::text AS hash FROM ${tablename} entry`,
    );
    hashes[tablename] = rows[0].hash;
  }
  return hashes;
};
