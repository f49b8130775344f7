const MIN_SECRET_LENGTH = 16;
const DEFAULT_PORT = 3000;

const hasProtocol =
  (...protocols) =>
  value =>
    protocols.some(protocol => value.startsWith(`${protocol}://`));

const RULES = {
  DATABASE_URL: {
    isValid: hasProtocol('postgres', 'postgresql'),
    expected: 'a postgres:// URL',
  },
  SMTP_URL: {
    isValid: hasProtocol('smtp', 'smtps'),
    expected: 'an smtp:// or smtps:// URL',
  },
  MAIL_FROM: {
    isValid: value => value.includes('@'),
    expected: 'an email address',
  },
  APP_SECRET: {
    isValid: value => value.length >= MIN_SECRET_LENGTH,
    expected: `at least ${MIN_SECRET_LENGTH} characters`,
  },
  HOST: {
    isValid: value => !/[\s/]/.test(value),
    expected: 'a host name or IP address',
  },
  PORT: {
    isValid: value => /^\d+$/.test(value) && Number(value) <= 65535,
    expected: 'a number from 0 to 65535',
  },
  MAP_STYLE_URL: {
    isValid: hasProtocol('https', 'http'),
    expected: 'an http(s) URL',
  },
  TRUST_PROXY: {
    isValid: value => /^\d+$/.test(value),
    expected: 'the number of proxies in front of the server',
  },
};

const SERVER_REQUIRED_NAMES = [
  'DATABASE_URL',
  'SMTP_URL',
  'MAIL_FROM',
  'APP_SECRET',
];

/** Reads the settings from `env`. Throws an error that names every missing or invalid one. */
export const readSettings = (env, requiredNames = SERVER_REQUIRED_NAMES) => {
  const values = {};
  const problems = [];
  for (const [name, { isValid, expected }] of Object.entries(RULES)) {
    const value = env[name]?.trim() || undefined;
    if (value === undefined && requiredNames.includes(name))
      problems.push(`${name} is not set (expected ${expected})`);
    if (value !== undefined && !isValid(value))
      problems.push(`${name} must be ${expected}`);
    values[name] = value;
  }
  if (problems.length > 0) throw new Error(problems.join('; '));

  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    appSecret: values.APP_SECRET,
    host: values.HOST ?? '127.0.0.1',
    port: Number(values.PORT ?? DEFAULT_PORT),
    mapStyleUrl: values.MAP_STYLE_URL ?? null,
    trustedProxyCount: Number(values.TRUST_PROXY ?? 0),
  };
};
