import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '../../../common/dates.js';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '../../../common/limits.js';
import {
  signInCodeRequestSchema,
  signInSchema,
} from '../../../common/schemas/account.js';
import { ApiError } from '../../http/errors.js';
import { hashWithSecret } from '../../secrets.js';
import { getAccount } from '../account/queries.js';
import { serializeAccount } from '../account/serializers.js';
import {
  consumeSignInCode,
  createSession,
  deleteSession,
  findOrCreateUser,
  isAddressBarred,
  recordCodeAttempt,
  replaceSignInCode,
} from './queries.js';

const MAX_CODE_ATTEMPTS = 5;
const CODES_PER_ADDRESS = { name: 'codesPerAddress', maxPerHour: 5 };
// A hostel or an airport puts many members behind one IP address.
const CODES_PER_IP = { name: 'codesPerIp', maxPerHour: 100 };

const generateCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );

const hashCredentials = ({ appSecret }, { email, code }) => ({
  emailHash: hashWithSecret(appSecret, email),
  codeHash: hashWithSecret(appSecret, `${email}:${code}`),
});

const buildCodeMail = ({ email, code }) => ({
  to: email,
  subject: 'Your Wrenway sign-in code',
  text: [
    `Your Wrenway sign-in code is ${code}`,
    `It works once, for ${SIGN_IN_CODE_TTL_MINUTES} minutes. Never share it with anyone.`,
    'If you did not ask for it, you can ignore this email.',
  ].join('\n\n'),
});

const sendCode = async (
  { body: { email }, request },
  { db, clock, logger, mailer, rateLimits, settings },
) => {
  await rateLimits.consume(CODES_PER_IP, request.ip);
  await rateLimits.consume(CODES_PER_ADDRESS, email);
  const code = generateCode();
  try {
    await mailer.send(buildCodeMail({ email, code }));
  } catch (error) {
    // An SMTP error message can contain the recipient's address.
    logger.error({ code: error.code }, 'sign-in mail failed');
    await rateLimits.refund(CODES_PER_ADDRESS, email);
    throw new ApiError(
      503,
      'mailUnavailable',
      'The mail server did not accept the sign-in code',
    );
  }
  // Stored after the send, so a mail failure neither replaces a delivered code nor resets its attempts.
  await replaceSignInCode(db, {
    ...hashCredentials(settings, { email, code }),
    expiresAt: new Date(
      clock.now().getTime() + SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS,
    ),
  });
  return { expiresInMinutes: SIGN_IN_CODE_TTL_MINUTES };
};

const signIn = async ({ body }, { db, clock, settings }) => {
  const { emailHash, codeHash } = hashCredentials(settings, body);
  if (
    !(await recordCodeAttempt(db, {
      emailHash,
      maxAttempts: MAX_CODE_ATTEMPTS,
      now: clock.now(),
    }))
  ) {
    throw new ApiError(
      400,
      'codeExpired',
      'The code is expired, used, or has no attempts left',
    );
  }
  return db.runTransaction(async transaction => {
    if (!(await consumeSignInCode(transaction, { emailHash, codeHash }))) {
      throw new ApiError(400, 'codeIncorrect', 'The code does not match');
    }
    if (await isAddressBarred(transaction, { emailHash })) {
      throw new ApiError(
        403,
        'addressBarred',
        'The address belongs to a suspended account',
      );
    }
    const { id: userId } = await findOrCreateUser(transaction, {
      email: body.email,
      emailHash,
    });
    return {
      token: await createSession(transaction, { userId }),
      account: serializeAccount(await getAccount(transaction, { userId })),
    };
  });
};

const signOut = async ({ user }, { db, realtime }) => {
  await deleteSession(db, user);
  realtime.disconnectSession(user.sessionId);
};

export const routes = [
  {
    method: 'POST',
    path: '/v1/sign-in/code',
    access: 'public',
    body: signInCodeRequestSchema,
    handle: sendCode,
  },
  {
    method: 'POST',
    path: '/v1/sign-in',
    access: 'public',
    body: signInSchema,
    handle: signIn,
  },
  { method: 'POST', path: '/v1/sign-out', access: 'account', handle: signOut },
];
