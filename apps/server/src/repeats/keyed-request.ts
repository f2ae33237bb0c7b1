import { hash } from 'node:crypto'
import type Koa from 'koa'
import { z } from 'zod'
import type { Vault } from '../crypto/vault.ts'
import type { AccountCaller } from '../http/access.ts'
import { parse } from '../http/errors.ts'
import type { KeyedWrite } from './kept-writes.ts'

export const KEY_HEADER = 'Idempotency-Key'

export const idempotencyKey = z
  .string()
  .regex(/^[ -~]{1,255}$/, 'Use 1 to 255 ASCII characters, such as a UUID')
  .optional()
  .describe('A new UUID for each action. Repeated under the same key within a day, a write happens once')

export const keyOf = (http: Koa.Context): string | undefined =>
  parse(idempotencyKey, http.headers[KEY_HEADER.toLowerCase()], KEY_HEADER)

export const deviceDigestOf = (vault: Vault, key: string, deviceId: string): string =>
  vault.digest('keyed device', `${deviceId}\0${key}`)

/** The key is never stored, so a body's password cannot be guessed from this, even with the master key. */
export function requestDigestOf(vault: Vault, key: string, http: Koa.Context, body: unknown): string {
  const content = Buffer.isBuffer(body) ? hash('sha256', body) : JSON.stringify(body)
  return vault.digest('keyed request', [key, http.method, http.url, content].join('\0'))
}

/** A key is its account's own. Without a sign-in, the same caller is whoever can send the very same request. */
export const keyedWrite = (
  vault: Vault,
  key: string,
  requestDigest: string,
  caller: AccountCaller | undefined,
): KeyedWrite => ({
  id: vault.digest('keyed caller', `${caller?.userId ?? requestDigest}\0${key}`),
  deviceDigest: caller ? deviceDigestOf(vault, key, caller.deviceId) : null,
  requestDigest,
})
