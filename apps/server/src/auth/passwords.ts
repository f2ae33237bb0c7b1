import { argon2, randomBytes, timingSafeEqual } from 'node:crypto'
import { promisify } from 'node:util'
import { limitFunction } from 'p-limit'

// OWASP's argon2id setting with 46 MiB. Of a block under 32 MiB, glibc would keep one for each thread for good.
// A hash records its own setting, so this can be raised later.
const COST = { memory: 47_104, passes: 1, parallelism: 1 }
const HASH = /^\$argon2id\$v=19\$m=(\d+),t=(\d+),p=(\d+)\$(.+)\$(.+)$/

/** Takes half of Node's four threads at most, so that a crowd signing in holds up no compressed push. */
const derive = limitFunction(
  (password: string, nonce: Buffer, cost: typeof COST): Promise<Buffer> =>
    promisify(argon2)('argon2id', { ...cost, message: password.normalize('NFKC'), nonce, tagLength: 32 }),
  { concurrency: 2 },
)

const unpadded = (bytes: Buffer): string => bytes.toString('base64').replaceAll('=', '')

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16)
  const hash = await derive(password, salt, COST)
  return `$argon2id$v=19$m=${COST.memory},t=${COST.passes},p=${COST.parallelism}$${unpadded(salt)}$${unpadded(hash)}`
}

/** Takes as long without a hash as with one, so that timing does not tell which accounts exist. */
export async function verifyPassword(password: string, stored: string | null | undefined): Promise<boolean> {
  const [, memory, passes, parallelism, salt, hash] = HASH.exec(stored ?? '') ?? []
  if (!salt || !hash) return hashPassword(password).then(() => false)
  const cost = { memory: Number(memory), passes: Number(passes), parallelism: Number(parallelism) }
  return timingSafeEqual(
    await derive(password, Buffer.from(salt, 'base64'), cost),
    Buffer.from(hash, 'base64'),
  )
}
