import { MINUTE } from '@gym/domain/time'
import { jwtVerify, SignJWT } from 'jose'
import { LRUCache } from 'lru-cache'
import type { Vault } from '../crypto/vault.ts'

const LIFETIME = 15 * MINUTE

/** A token names a device and nothing more. What the device may do is read on each request. */
export interface AccessTokens {
  issue(deviceId: string): Promise<string>
  deviceOf(token: string): Promise<string | null>
}

export async function createAccessTokens(vault: Vault, now: () => number): Promise<AccessTokens> {
  const secret = new Uint8Array(vault.deriveKey('access tokens'))
  const key = await crypto.subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ])
  // Checking a signature is a trip to the thread pool, where it would queue behind password hashing.
  const verified = new LRUCache<string, { sub?: string; exp?: number }>({ max: 20_000 })

  async function verify(token: string) {
    const { payload } = await jwtVerify(token, key, { algorithms: ['HS256'], currentDate: new Date(now()) })
    verified.set(token, payload)
    return payload
  }

  return {
    issue: (deviceId) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(deviceId)
        .setExpirationTime(new Date(now() + LIFETIME))
        .sign(key),
    async deviceOf(token) {
      const claims = verified.get(token) ?? (await verify(token).catch(() => null))
      return claims?.sub && claims.exp && now() < claims.exp * 1000 ? claims.sub : null
    },
  }
}
