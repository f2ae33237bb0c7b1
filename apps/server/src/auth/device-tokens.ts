import { randomBytes, timingSafeEqual } from 'node:crypto'
import type { Tokens } from '@gym/domain/api/auth'
import { v7 as uuid } from 'uuid'
import type { Context } from '../context.ts'
import type { DeviceRow } from '../db/schema.ts'
import { signedOut } from '../http/errors.ts'
import { revokeDevices } from './revoke-devices.ts'

// A refresh token is `<device>.<generation>.<keyed hash>`. The server can work out any generation's, so it stores
// none, can repeat an answer that was lost, and still knows a device that has moved on since a restored backup.
const REFRESH_TOKEN = /^([0-9a-f-]{36})\.(\d{1,9})\.[\w-]{43}$/

const refreshTokenOf = ({ vault }: Context, { id, salt }: DeviceRow, generation: number): string =>
  `${id}.${generation}.${vault.digest('refresh token', `${id}.${salt}.${generation}`)}`

type SignIn = Omit<Tokens, 'accessToken'>

const signInOf = (context: Context, device: DeviceRow, generation: number): SignIn => ({
  userId: device.userId,
  deviceId: device.id,
  refreshToken: refreshTokenOf(context, device, generation),
})

/** Signing queues behind password hashing, so it is kept out of transactions. */
export const withAccessToken = async <Given extends SignIn>(
  { accessTokens }: Context,
  signIn: Given,
): Promise<Given & Tokens> => ({ ...signIn, accessToken: await accessTokens.issue(signIn.deviceId) })

export async function signInDevice(context: Context, userId: string, name?: string): Promise<SignIn> {
  const id = uuid()
  const device: DeviceRow = {
    id,
    userId,
    name: context.vault.seal(name || 'Unnamed device', id),
    salt: randomBytes(16).toString('base64url'),
    generation: 0,
    scanOnlyGymId: null,
    shutOutOf: '',
    createdAt: context.now(),
    endedAt: null,
  }
  await context.db.insertInto('devices').values(device).execute()
  return signInOf(context, device, 1)
}

export async function rotateTokens(context: Context, refreshToken: string): Promise<Tokens> {
  const [, id = '', number] = REFRESH_TOKEN.exec(refreshToken) ?? []
  const generation = Number(number)
  const device = await context.db.selectFrom('devices').selectAll().where('id', '=', id).executeTakeFirst()
  if (!device || device.endedAt !== null) throw signedOut()
  const [expected, given] = [
    Buffer.from(refreshTokenOf(context, device, generation)),
    Buffer.from(refreshToken),
  ]
  if (expected.length !== given.length || !timingSafeEqual(expected, given)) throw signedOut()

  const { numUpdatedRows } = await context.db
    .updateTable('devices')
    .set({ generation })
    .where('id', '=', id)
    .where('generation', '<=', generation)
    .executeTakeFirstOrThrow()
  if (numUpdatedRows === 0n) {
    // Its successor has been used, so two parties hold this sign-in.
    await revokeDevices(context, [id])
    throw signedOut()
  }
  return withAccessToken(context, signInOf(context, device, generation + 1))
}
