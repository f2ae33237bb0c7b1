import { homedir } from 'node:os'
import { join, resolve, sep } from 'node:path'
import { z } from 'zod'

/** Something the operator must fix. Its message is shown without a stack trace. */
export class SetupError extends Error {}

/** A full disk or a missing permission is the operator's to fix. Such errors, unlike bugs, carry a code. */
export const explained =
  (outcome: string) =>
  (cause: unknown): never => {
    const { code, message } = cause as NodeJS.ErrnoException
    throw code ? new SetupError(`${outcome}: ${message}`, { cause }) : cause
  }

export const isLoopback = (host: string): boolean => /^(localhost|127(\.\d+){3}|::1|\[::1\])$/.test(host)

export const defaultKeyFile = (home: string): string => join(home, '.config', 'gym-attendance', 'master.key')

const path = z.string().transform((value) => resolve(value))

const HTTPS_ONLY = 'Must be an https:// address'
const secureUrl = z
  .url({ protocol: /^https?$/, error: HTTPS_ONLY, abort: true })
  .refine((url) => /^https:/i.test(url) || isLoopback(new URL(url).hostname), HTTPS_ONLY)

const variables = z.object({
  PORT: z.coerce.number('Must be a number from 0 to 65535').int().min(0).max(65_535).default(4280),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Must be a postgres:// address' }).optional(),
  GYM_DATA_DIR: path.default(join(homedir(), '.local', 'share', 'gym-attendance')),
  GYM_KEY_FILE: path.default(defaultKeyFile(homedir())),
  GYM_BACKUP_DIR: path.optional(),
  GYM_BACKUPS_KEPT: z.coerce.number('Must be a number of days').int().min(0).optional(),
  GYM_WEB_DIR: path.optional(),
  GYM_PUBLIC_URL: secureUrl
    .refine((url) => new URL(url).pathname === '/', 'Must have no path, as in https://gym.example.com')
    .transform((url) => new URL(url).origin)
    .optional(),
  GYM_TLS_CERT: path.optional(),
  GYM_TLS_KEY: path.optional(),
  GYM_BEHIND_TLS_PROXY: z.stringbool('Must be true or false').default(false),
  GYM_SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Must be an smtp:// or smtps:// address' }).optional(),
  GYM_MAIL_FROM: z.string().includes('@', 'Must be an e-mail address').optional(),
  GYM_SIGN_UP: z.enum(['open', 'invited'], 'Must be open or invited').optional(),
  GYM_OIDC_ISSUER: secureUrl.optional(),
  GYM_OIDC_CLIENT_ID: z.string().optional(),
  GYM_OIDC_CLIENT_SECRET: z.string().optional(),
  GYM_OIDC_NAME: z.string().default('single sign-on'),
  GYM_SENTRY_DSN: z
    .url({ protocol: /^https?$/, error: 'Must be the DSN of a Sentry project' })
    .regex(/\/\/\w+@.+\/\d+$/, 'Must be the DSN of a Sentry project')
    .optional(),
  GYM_LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
})

export type Settings = z.output<typeof variables>

const settings = variables
  // A link built from a request's Host header could send someone's reset token to a stranger.
  .refine((given) => !given.GYM_SMTP_URL || (given.GYM_MAIL_FROM && given.GYM_PUBLIC_URL), {
    path: ['GYM_SMTP_URL'],
    error: 'Also set GYM_MAIL_FROM and GYM_PUBLIC_URL',
  })
  .refine(({ GYM_OIDC_ISSUER, GYM_OIDC_CLIENT_ID }) => !GYM_OIDC_ISSUER === !GYM_OIDC_CLIENT_ID, {
    path: ['GYM_OIDC_CLIENT_ID'],
    error: 'GYM_OIDC_ISSUER and GYM_OIDC_CLIENT_ID go together',
  })
  .superRefine((given, context) => {
    for (const name of ['GYM_DATA_DIR', 'GYM_BACKUP_DIR', 'GYM_WEB_DIR'] as const) {
      if (!given[name] || !(given.GYM_KEY_FILE + sep).startsWith(given[name] + sep)) continue
      const message = `Must be outside ${name}, or whoever gets that folder gets the key`
      context.addIssue({ code: 'custom', path: ['GYM_KEY_FILE'], message })
    }
  })
  .refine(({ GYM_TLS_CERT, GYM_TLS_KEY }) => !GYM_TLS_CERT === !GYM_TLS_KEY, {
    path: ['GYM_TLS_KEY'],
    error: 'GYM_TLS_CERT and GYM_TLS_KEY go together',
  })
  .refine((given) => isLoopback(given.HOST) || given.GYM_TLS_CERT || given.GYM_BEHIND_TLS_PROXY, {
    path: ['HOST'],
    error: 'Plain HTTP is for loopback only. Set GYM_TLS_CERT and GYM_TLS_KEY, or GYM_BEHIND_TLS_PROXY=true',
  })

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  const { data, error } = settings.safeParse(given)
  if (data) return data
  throw new SetupError(error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'))
}
