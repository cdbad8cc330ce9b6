import { emergencyNumber, FALLBACK_EMERGENCY_NUMBER } from '@halewise/core/service/service-info';
import { z } from 'zod';

export const databaseSettings = z.object({
  DATABASE_URL: z.string('Required.').regex(/^postgres(ql)?:\/\//, 'Must start with postgres://.'),
});

export const serverSettings = databaseSettings
  .extend({
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Required, starting with smtp:// or smtps://.' }),
    MAIL_FROM: z.string('Required.').includes('@', 'Must hold an e-mail address.'),
    AUTH_SECRET: z.string('Required.').min(32, 'Must be at least 32 characters: openssl rand -hex 32'),
    FILES_DIR: z.string('Required.'),
    TILES_FILE: z.string().optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8443),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUST_PROXY: z.string().optional(),
    EMERGENCY_NUMBER: emergencyNumber.default(FALLBACK_EMERGENCY_NUMBER),
    LOG_LEVEL: z.enum(['info', 'warn', 'error']).default('info'),
  })
  .refine(
    (given) => Boolean(given.TLS_CERT_FILE) === Boolean(given.TLS_KEY_FILE),
    'Set TLS_CERT_FILE and TLS_KEY_FILE together.',
  )
  .refine(
    (given) => given.TLS_CERT_FILE ?? given.TRUST_PROXY,
    'Health data travels only over TLS. Set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUST_PROXY to the address of the proxy that ends TLS.',
  );

export class SettingsError extends Error {}

/** A setting that is present but empty counts as not set. */
export function readSettings<Settings>(contract: z.ZodType<Settings>, env: Partial<NodeJS.ProcessEnv>): Settings {
  const result = contract.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
  if (!result.success) throw new SettingsError(`Check the settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
