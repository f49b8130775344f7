import { queryRow } from '../../db/rows.js';
import { generateToken, hashToken } from '../../secrets.js';

/** Selects the user of the session whose token hash is $1. */
export const SESSION_USER_SQL = `
  SELECT users.id, sessions.id AS session_id, users.role, users.status,
    EXISTS (SELECT FROM profiles WHERE user_id = users.id) AS is_onboarded
  FROM sessions JOIN users ON users.id = sessions.user_id
  WHERE sessions.token_hash = $1 AND users.status <> 'deleted'`;

export const findSessionUser = (db, { tokenHash }) =>
  queryRow(db, { name: 'findSessionUser', text: SESSION_USER_SQL }, [
    tokenHash,
  ]);

/** Returns the token of a new session. */
export const createSession = async (db, { userId }) => {
  const token = generateToken();
  await db.query('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [
    hashToken(token),
    userId,
  ]);
  return token;
};

export const deleteSession = (db, { sessionId }) =>
  db.query('DELETE FROM sessions WHERE id = $1', [sessionId]);

export const replaceSignInCode = (db, { emailHash, codeHash, expiresAt }) =>
  db.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [emailHash, codeHash, expiresAt],
  );

/** Counts one attempt. Returns false if the address has no unexpired code with attempts left. */
export const recordCodeAttempt = async (
  db,
  { emailHash, maxAttempts, now },
) => {
  const { rowCount } = await db.query(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND attempt_count < $2 AND expires_at > $3`,
    [emailHash, maxAttempts, now],
  );
  return rowCount === 1;
};

/** Deletes the code if `codeHash` matches, and returns whether it did. */
export const consumeSignInCode = async (db, { emailHash, codeHash }) => {
  const { rowCount } = await db.query(
    'DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2',
    [emailHash, codeHash],
  );
  return rowCount === 1;
};

export const deleteExpiredCodes = (db, { now }) =>
  db.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);

export const isAddressBarred = async (db, { emailHash }) =>
  (await queryRow(
    db,
    'SELECT id FROM users WHERE email_hash = $1 AND is_barred',
    [emailHash],
  )) !== null;

export const findOrCreateUser = (db, { email, emailHash }) =>
  queryRow(
    db,
    `INSERT INTO users (email, email_hash) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET email_hash = $2
     RETURNING id`,
    [email, emailHash],
  );
