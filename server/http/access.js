import { findSessionUser } from '../features/sign-in/queries.js';
import { hashToken } from '../secrets.js';
import { ApiError } from './errors.js';

/**
 * Throws unless `user` has the `access` level.
 * account: any session. member: active and onboarded. editor: a member with the editor role.
 */
export const assertAccess = (user, access) => {
  if (!user)
    throw new ApiError(401, 'unauthorized', 'Missing or revoked session token');
  if (access === 'account') return;
  if (user.status !== 'active')
    throw new ApiError(403, 'suspended', 'Account is suspended');
  if (!user.isOnboarded)
    throw new ApiError(403, 'onboardingRequired', 'Onboarding is not complete');
  if (access === 'member') return;
  if (user.role !== 'editor')
    throw new ApiError(403, 'editorOnly', 'Editor role required');
};

/** Returns `{ id, sessionId, role, status, isOnboarded }` for `token`, or null. */
export const authenticateToken = async (
  db,
  token,
  { findUser = findSessionUser, params } = {},
) =>
  typeof token === 'string'
    ? findUser(db, { ...params, tokenHash: hashToken(token) })
    : null;

export const readBearerToken = request =>
  request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
