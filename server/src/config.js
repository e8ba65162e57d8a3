import envSchema from 'env-schema';

const HTTP_URL = { type: 'string', pattern: '^https?://[^/]+' };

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
    TRUST_PROXY: { type: 'string', separator: ',', default: '' },
    CORS_ORIGINS: { type: 'string', separator: ',', default: '' },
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
  },
};

/** Validates the variables in `environment` and returns them with defaults applied. */
export function loadConfig(environment) {
  const config = envSchema({ schema: ENVIRONMENT_SCHEMA, data: environment, env: false });
  return { ...config, PUBLIC_URL: config.PUBLIC_URL.replace(/\/$/, '') };
}
