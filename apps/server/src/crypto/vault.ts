import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
} from 'node:crypto'

/** Everything that is done with the master key. Each purpose has a key of its own, derived from it. */
export interface Vault {
  /** Encrypts JSON for the row with that id. It opens for no other row. */
  seal(value: unknown, rowId: string): Buffer
  unseal<Value>(sealed: Uint8Array, rowId: string): Value
  sealBytes(bytes: Uint8Array, rowId: string): Buffer
  unsealBytes(sealed: Uint8Array, rowId: string): Buffer
  /** A keyed hash, for looking up what is stored sealed. */
  digest(purpose: string, text: string): string
  deriveKey(purpose: string): Buffer
}

const NONCE_BYTES = 12
const TAG_BYTES = 16

export function createVault(masterKey: Buffer): Vault {
  const deriveKey = (purpose: string): Buffer => Buffer.from(hkdfSync('sha256', masterKey, '', purpose, 32))
  const sealingKey = createSecretKey(deriveKey('sealing'))
  const digestKey = createSecretKey(deriveKey('digests'))

  function sealBytes(bytes: Uint8Array, rowId: string): Buffer {
    const nonce = randomBytes(NONCE_BYTES)
    const cipher = createCipheriv('aes-256-gcm', sealingKey, nonce).setAAD(Buffer.from(rowId))
    return Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()])
  }

  function unsealBytes(sealed: Uint8Array, rowId: string): Buffer {
    const decipher = createDecipheriv('aes-256-gcm', sealingKey, sealed.subarray(0, NONCE_BYTES), {
      authTagLength: TAG_BYTES,
    })
    decipher.setAAD(Buffer.from(rowId)).setAuthTag(sealed.subarray(-TAG_BYTES))
    const bytes = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES))
    decipher.final()
    return bytes
  }

  return {
    seal: (value, rowId) => sealBytes(Buffer.from(JSON.stringify(value)), rowId),
    unseal: (sealed, rowId) => JSON.parse(unsealBytes(sealed, rowId).toString()),
    sealBytes,
    unsealBytes,
    digest: (purpose, text) =>
      createHmac('sha256', digestKey).update(`${purpose}\0${text}`).digest('base64url'),
    deriveKey,
  }
}
