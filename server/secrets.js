import { createHash, createHmac, randomBytes } from 'node:crypto';

export const generateToken = () => randomBytes(32).toString('base64url');

export const hashToken = token => createHash('sha256').update(token).digest();

/** Hashes a low-entropy `value`, such as an address or a code, so that a database dump cannot reveal it. */
export const hashWithSecret = (appSecret, value) =>
  createHmac('sha256', appSecret).update(value).digest();
