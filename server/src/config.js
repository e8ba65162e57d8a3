import { isIP } from 'node:net';
import envSchema from 'env-schema';
import { pickBy } from 'es-toolkit/object';

const HTTP_URL = { type: 'string', pattern: '^https?://[^/]+' };
const URL_SETTINGS = ['SMTP_URL', 'PUBLIC_URL', 'PAYMENT_GATEWAY_URL', 'ORDERING_URL'];
const PRIVATE_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

const ENVIRONMENT_SCHEMA = {
  type: 'object',
  required: ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL', 'SECRET_KEY'],
  dependencies: { PAYMENT_GATEWAY_URL: ['PAYMENT_GATEWAY_KEY'] },
  properties: {
    DATABASE_URL: { type: 'string', minLength: 1 },
    SMTP_URL: { type: 'string', pattern: '^smtps?://' },
    MAIL_FROM: { type: 'string', minLength: 3 },
    PUBLIC_URL: HTTP_URL,
    SECRET_KEY: { type: 'string', minLength: 32 },
    HOST: { type: 'string', default: '127.0.0.1' },
    PORT: { type: 'integer', minimum: 0, maximum: 65535, default: 3000 },
    LOG_LEVEL: {
      enum: ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'],
      default: 'info',
    },
    DATABASE_POOL_SIZE: { type: 'integer', minimum: 2, default: 10 },
    DATABASE_QUEUE_LIMIT: { type: 'integer', minimum: 1, default: 2500 },
    REQUEST_TIMEOUT_MS: { type: 'integer', minimum: 100, maximum: 3_600_000, default: 300_000 },
    TRUST_PROXY: { type: 'string', default: 'false' },
    CORS_ORIGINS: { type: 'string', default: '' },
    CARD_NUMBER_PREFIX: { type: 'string', pattern: '^[0-9]{1,4}$', default: '299' },
    CURRENCY: { type: 'string', pattern: '^[A-Z]{3}$', default: 'EUR' },
    POINTS_PER_CURRENCY_UNIT: { type: 'number', minimum: 0, maximum: 1000, default: 1 },
    RATE_LIMIT_PER_MINUTE: { type: 'integer', minimum: 1, default: 12_000 },
    SIGN_IN_LIMIT_PER_IP_PER_HOUR: { type: 'integer', minimum: 1, default: 600 },
    PAYMENT_GATEWAY_URL: HTTP_URL,
    PAYMENT_GATEWAY_KEY: { type: 'string', minLength: 1 },
    // The maximum is below the app's 15 s request timeout.
    PAYMENT_GATEWAY_TIMEOUT_MS: { type: 'integer', minimum: 100, maximum: 12_000, default: 8000 },
    ORDERING_URL: HTTP_URL,
    APP_ID: { type: 'string', default: 'com.bilberry.app' },
    APPLE_TEAM_ID: { type: 'string', pattern: '^[A-Z0-9]{10}$' },
    ANDROID_CERT_FINGERPRINTS: { type: 'string', default: '' },
  },
};

function splitList(text) {
  return text
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean);
}

function parseTrustedProxies(text) {
  if (text === 'false') return [];
  if (text === 'true') return PRIVATE_NETWORKS;
  return splitList(text).map((entry) => {
    if (PRIVATE_NETWORKS.includes(entry) || isIP(entry.split('/')[0])) return entry;
    throw new Error(
      `TRUST_PROXY must be true, false or IP addresses and ranges, received ${entry}`,
    );
  });
}

function parseOrigins(text) {
  return splitList(text).map((entry) => {
    if (URL.canParse(entry) && new URL(entry).origin === entry) return entry;
    throw new Error(`CORS_ORIGINS must be origins such as https://example.com, received ${entry}`);
  });
}

/**
 * Validates the variables in `environment` and returns them with defaults applied. An empty
 * variable counts as unset. No error quotes a URL or a key, which may hold a secret.
 */
export function loadConfig(environment) {
  const data = pickBy(environment, (value) => value !== '');
  const config = envSchema({ schema: ENVIRONMENT_SCHEMA, data, env: false });
  for (const name of URL_SETTINGS) {
    if (config[name] && !URL.canParse(config[name])) throw new Error(`${name} must be a valid URL`);
  }
  return {
    ...config,
    PUBLIC_URL: config.PUBLIC_URL.replace(/\/$/, ''),
    TRUST_PROXY: parseTrustedProxies(config.TRUST_PROXY),
    CORS_ORIGINS: parseOrigins(config.CORS_ORIGINS),
    ANDROID_CERT_FINGERPRINTS: splitList(config.ANDROID_CERT_FINGERPRINTS),
  };
}
