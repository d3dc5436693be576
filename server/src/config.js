import pickBy from 'lodash/pickBy.js';
import * as z from 'zod';

const MIN_AUTH_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;

const httpUrlSchema = z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/$/, ''));

const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

const serverSettingsSchema = databaseSettingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@'),
  AUTH_SECRET: z.string().min(MIN_AUTH_SECRET_LENGTH),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(MAX_PORT).default(3000),
  TRUSTED_PROXY_COUNT: z
    .string()
    .trim()
    .regex(/^\d+$/, 'expected a non-negative integer')
    .transform(Number),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['error', 'warn', 'info']))
    .default('info'),
});

const stravaSettingsSchema = serverSettingsSchema.extend({
  STRAVA_CLIENT_ID: z.string(),
  STRAVA_CLIENT_SECRET: z.string(),
  STRAVA_CALLBACK_URL: httpUrlSchema.endsWith('/strava/callback'),
  STRAVA_OAUTH_URL: httpUrlSchema.default('https://www.strava.com/oauth'),
  STRAVA_API_URL: httpUrlSchema.default('https://www.strava.com/api/v3'),
});

// The message omits the values, which hold passwords.
function parseSettings(schema, variables) {
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path: [name], message }) =>
    name in variables ? `${name} is invalid (${message})` : `${name} is not set`,
  );
  throw new Error(`Invalid environment: ${problems.join('; ')}`);
}

export function readDatabaseUrl(environment) {
  return parseSettings(databaseSettingsSchema, pickBy(environment)).DATABASE_URL;
}

/** Throws an error that names each missing or invalid variable. An empty one counts as missing. */
export function readConfig(environment) {
  const variables = pickBy(environment);
  const hasStrava = Object.keys(variables).some((name) => name.startsWith('STRAVA_'));
  const settings = parseSettings(
    hasStrava ? stravaSettingsSchema : serverSettingsSchema,
    variables,
  );

  return {
    databaseUrl: settings.DATABASE_URL,
    mail: { smtpUrl: settings.SMTP_URL, from: settings.MAIL_FROM },
    authSecret: settings.AUTH_SECRET,
    host: settings.HOST,
    port: settings.PORT,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    logLevel: settings.LOG_LEVEL,
    strava: hasStrava
      ? {
          clientId: settings.STRAVA_CLIENT_ID,
          clientSecret: settings.STRAVA_CLIENT_SECRET,
          callbackUrl: settings.STRAVA_CALLBACK_URL,
          oauthUrl: settings.STRAVA_OAUTH_URL,
          apiUrl: settings.STRAVA_API_URL,
        }
      : undefined,
  };
}
