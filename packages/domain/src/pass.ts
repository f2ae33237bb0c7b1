import { hmac } from '@noble/hashes/hmac.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js'

export interface Pass {
  gymId: string
  personId: string
  codeVersion: number
}

/** A pass whose signature holds, and the key that it holds under. */
export interface VerifiedPass extends Pass {
  keyVersion: number
}

export interface PassKey {
  version: number
  /** The key's bytes in hex. */
  key: string
}

const SIGNATURE_LENGTH = 16
const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}'
const CODE = new RegExp(`^GA1\\.(${UUID})\\.(${UUID})\\.([1-9]\\d{0,8})\\.([0-9a-f]{${SIGNATURE_LENGTH}})$`)

const signedPart = ({ gymId, personId, codeVersion }: Pass): string =>
  `GA1.${gymId}.${personId}.${codeVersion}`

const signatureOf = (pass: Pass, key: string): string =>
  bytesToHex(hmac(sha256, hexToBytes(key), utf8ToBytes(signedPart(pass)))).slice(0, SIGNATURE_LENGTH)

export const signPass = (pass: Pass, key: string): string => `${signedPart(pass)}.${signatureOf(pass, key)}`

/** Whether the text has the shape of a pass, genuine or not. */
export const looksLikePass = (text: string): boolean => CODE.test(text)

/** What a code says of itself, which anyone can write. Null for junk or another gym's. */
export function readPass(text: string, gymId: string): Pass | null {
  const [, passGymId, personId, version] = CODE.exec(text) ?? []
  return passGymId === gymId && personId ? { gymId, personId, codeVersion: Number(version) } : null
}

/** Null for junk, an altered code, or another gym's. List the newest key first: it signs most passes. */
export function verifyPass(text: string, gymId: string, keys: readonly PassKey[]): VerifiedPass | null {
  const pass = readPass(text, gymId)
  if (!pass) return null
  const signature = text.slice(-SIGNATURE_LENGTH)
  const signer = keys.find(({ key }) => equalInConstantTime(signatureOf(pass, key), signature))
  return signer ? { ...pass, keyVersion: signer.version } : null
}

function equalInConstantTime(expected: string, given: string): boolean {
  let difference = 0
  for (let i = 0; i < SIGNATURE_LENGTH; i++) difference |= expected.charCodeAt(i) ^ given.charCodeAt(i)
  return difference === 0
}
