/** Runs `callback` while a trigger postpones new jobs, then makes them due. */
export const withPostponedJobs = async (server, callback) => {
  await server.db.query(`
    CREATE FUNCTION postpone_job() RETURNS trigger LANGUAGE plpgsql AS
      $$ BEGIN NEW.start_after := 'infinity'; RETURN NEW; END $$;
    CREATE TRIGGER postpone BEFORE INSERT ON pgboss.job FOR EACH ROW EXECUTE FUNCTION postpone_job()`);
  await callback();
  await server.db.query('DROP FUNCTION postpone_job CASCADE');
  await server.db.query(
    "UPDATE pgboss.job SET start_after = now() WHERE start_after = 'infinity'",
  );
};
