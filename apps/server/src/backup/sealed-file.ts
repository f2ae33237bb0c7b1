import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto'
import { open } from 'node:fs/promises'
import { promisify } from 'node:util'
import { deflateRaw, inflateRaw } from 'node:zlib'
import type { Vault } from '../crypto/vault.ts'
import { SetupError } from '../settings.ts'

// A header, then frames: [length, 4 bytes][deflated text under AES-256-GCM][tag]. Each file has a key of its own and
// a frame's nonce is its number, so no frame can be moved or borrowed. An empty frame marks the end.
const MAGIC = Buffer.from('GYMBACKUP')
const FORMAT = 1
const KEY_ID_BYTES = 16
const SALT_BYTES = 32
const TAG_BYTES = 16
const MOST_FRAME_BYTES = 64 * 1024 * 1024

const keyIdOf = (vault: Vault): Buffer => vault.deriveKey('backup key id').subarray(0, KEY_ID_BYTES)

const fileKeyOf = (vault: Vault, salt: Buffer): Buffer =>
  Buffer.from(hkdfSync('sha256', vault.deriveKey('backups'), salt, `format ${FORMAT}`, 32))

function bigEndian(number: number, length: number): Buffer {
  const bytes = Buffer.alloc(length)
  bytes.writeUInt32BE(number, length - 4)
  return bytes
}

/** The bytes of a file that holds these texts, none of which may be empty. */
export async function* sealFrames(vault: Vault, texts: AsyncIterable<string>): AsyncGenerator<Buffer> {
  const salt = randomBytes(SALT_BYTES)
  const key = fileKeyOf(vault, salt)
  let number = 0
  function seal(plain: Buffer): Buffer {
    const cipher = createCipheriv('aes-256-gcm', key, bigEndian(number++, 12))
    return Buffer.concat([
      bigEndian(plain.length, 4),
      cipher.update(plain),
      cipher.final(),
      cipher.getAuthTag(),
    ])
  }

  yield Buffer.concat([MAGIC, Buffer.of(FORMAT), keyIdOf(vault), salt])
  for await (const text of texts) yield seal(await promisify(deflateRaw)(text, { level: 1 }))
  yield seal(Buffer.alloc(0))
}

/** Each text is genuine, but the file is known to be whole only once they have all been taken. */
export async function* openFrames(vault: Vault, path: string): AsyncGenerator<string, void> {
  await using file = await open(path)
  const refusal = (problem: string): SetupError => new SetupError(`${path} ${problem}`)
  const damaged = (): SetupError => refusal('is damaged or has been altered. Use another backup.')

  async function readUpTo(length: number): Promise<Buffer> {
    const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length))
    return buffer.subarray(0, bytesRead)
  }
  async function read(length: number): Promise<Buffer> {
    const bytes = await readUpTo(length)
    if (bytes.length < length) throw refusal('is incomplete. Copy it again, or use another backup.')
    return bytes
  }

  if (!MAGIC.equals(await readUpTo(MAGIC.length))) throw refusal('is not a Gym Attendance backup.')
  if ((await read(1)).readUInt8() !== FORMAT)
    throw refusal('is in the format of a newer version. Upgrade first.')
  if (!keyIdOf(vault).equals(await read(KEY_ID_BYTES))) {
    throw refusal('was made with another key. Point GYM_KEY_FILE at the key of the server that made it.')
  }
  const key = fileKeyOf(vault, await read(SALT_BYTES))

  for (let number = 0; ; number++) {
    const length = (await read(4)).readUInt32BE()
    if (length > MOST_FRAME_BYTES) throw damaged()
    const sealed = await read(length + TAG_BYTES)
    const decipher = createDecipheriv('aes-256-gcm', key, bigEndian(number, 12))
    const plain = decipher.setAuthTag(sealed.subarray(length)).update(sealed.subarray(0, length))
    try {
      decipher.final()
    } catch {
      throw damaged()
    }
    if (length === 0) break
    yield (await promisify(inflateRaw)(plain)).toString()
  }
  if ((await readUpTo(1)).length > 0) throw damaged()
}
