const MIN_SECRET_LENGTH = 32;

class SettingsError extends Error {
  constructor(problems) {
    super(`The settings are not usable:\n${problems.map(problem => `  - ${problem}`).join('\n')}`);
    this.name = 'SettingsError';
  }
}

const check =
  (isValid, expected, convert = String) =>
  value => {
    if (!isValid(value)) throw new RangeError(`must be ${expected}`);
    return convert(value);
  };

const list = value =>
  value
    .split(',')
    .map(item => item.trim())
    .filter(Boolean);
const whole = check(value => /^\d+$/.test(value), 'a whole number', Number);
const version = check(value => /^\d+\.\d+\.\d+$/.test(value), 'a version such as 1.1.0');
const choice = (...choices) =>
  check(value => choices.includes(value), `one of ${choices.join(', ')}`);
const url = (...schemes) =>
  check(
    value =>
      URL.canParse(value) &&
      !value.includes('#') &&
      schemes.some(scheme => value.startsWith(`${scheme}://`)),
    `an address that starts with ${schemes.map(scheme => `${scheme}://`).join(' or ')}, with any # written as %23`,
    value => value.replace(/\/+$/, ''),
  );
const webUrl = url('https', 'http');
const isSecret = secret => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= 10;
const secrets = check(
  value => list(value).length > 0 && list(value).every(isSecret),
  `random text of ${MIN_SECRET_LENGTH} characters or more (openssl rand -base64 32)`,
  list,
);
const iceUrls = check(
  value => list(value).every(item => /^(stun|turns?):/.test(item)),
  'a list of stun:, turn: or turns: addresses',
  list,
);

/** Reads the settings from environment variables, and names every one that is missing or wrong. */
export function readSettings(env) {
  const problems = [];

  function optional(name, parse = String, fallback = undefined) {
    const value = env[name]?.trim() || fallback;
    try {
      return value === undefined ? undefined : parse(value);
    } catch (error) {
      problems.push(`${name} ${error.message}`);
    }
  }

  function required(name, parse) {
    if (!env[name]?.trim()) problems.push(`${name} is missing`);
    return optional(name, parse);
  }

  const settings = {
    host: optional('HOST', String, '127.0.0.1'),
    port: optional('PORT', whole, '4000'),
    publicUrl: required('PUBLIC_URL', webUrl),
    trustedProxies: optional('TRUSTED_PROXIES', list, 'loopback'),
    corsOrigins: optional('CORS_ORIGINS', list, ''),
    limitAddresses: true,
    requestsPerMinute: optional('REQUESTS_PER_MINUTE', whole, '60000'),
    drainSeconds: optional('DRAIN_SECONDS', whole, '5'),
    metrics: {
      host: optional('METRICS_HOST', String, '127.0.0.1'),
      port: optional('METRICS_PORT', whole),
    },
    logLevel: optional('LOG_LEVEL', choice('error', 'warn', 'info'), 'info'),
    secrets: required('SECRETS', secrets),
    supportPhone: required('SUPPORT_PHONE'),
    database: {
      url: required('DATABASE_URL', url('postgres', 'postgresql')),
      poolSize: optional('DATABASE_POOL_SIZE', whole, '10'),
    },
    files: optional('S3_URL')
      ? {
          s3: {
            url: required('S3_URL', webUrl),
            region: optional('S3_REGION', String, 'us-east-1'),
            accessKeyId: required('S3_ACCESS_KEY'),
            secretAccessKey: required('S3_SECRET_KEY'),
            timeoutSeconds: optional('S3_TIMEOUT_SECONDS', whole, '10'),
          },
        }
      : { folder: required('FILES_FOLDER') },
    mail: { url: required('SMTP_URL', url('smtps', 'smtp')), from: required('MAIL_FROM') },
    sms: {
      url: required('KANNEL_URL', webUrl),
      username: required('KANNEL_USERNAME'),
      password: required('KANNEL_PASSWORD'),
      from: optional('SMS_FROM', String, 'Nogoya'),
      codesPerHour: optional('SMS_CODES_PER_HOUR', whole, '20000'),
    },
    wave: {
      url: optional('WAVE_URL', webUrl, 'https://api.wave.com'),
      apiKey: required('WAVE_API_KEY'),
      webhookSecret: required('WAVE_WEBHOOK_SECRET'),
      signingSecret: optional('WAVE_SIGNING_SECRET'),
    },
    orange: {
      url: optional('ORANGE_URL', webUrl, 'https://api.orange.com'),
      environment: optional('ORANGE_ENVIRONMENT', choice('ci', 'dev'), 'ci'),
      clientId: required('ORANGE_CLIENT_ID'),
      clientSecret: required('ORANGE_CLIENT_SECRET'),
      merchantKey: required('ORANGE_MERCHANT_KEY'),
      ussd: optional('ORANGE_USSD', String, '#144*82#'),
    },
    turn: { urls: required('TURN_URLS', iceUrls), secret: required('TURN_SECRET') },
    app: optional('MIN_APP_VERSION')
      ? {
          minAppVersion: required('MIN_APP_VERSION', version),
          androidAppUrl: required('ANDROID_APP_URL', webUrl),
          iosAppUrl: required('IOS_APP_URL', webUrl),
        }
      : {},
    pushModule: optional('PUSH_MODULE'),
  };

  if (problems.length > 0) throw new SettingsError(problems);
  return settings;
}
