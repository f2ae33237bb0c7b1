import { listScanners, replacePassKey, revokeScanner, type Scanner } from '@gym/domain/api/scanners'
import { toIso } from '@gym/domain/time'
import { shutOutOfGym } from '../auth/revoke-devices.ts'
import type { Store } from '../db/engine.ts'
import { conflict, notFound } from '../http/errors.ts'
import { route } from '../http/route.ts'
import { readPeople } from '../people/read-people.ts'
import { rotatePassKey } from '../people/save-people.ts'
import { writeGym } from './write-gym.ts'

const scannersOf = ({ db }: Store, gymId: string) =>
  db
    .selectFrom('gymDevices')
    .innerJoin('devices', 'devices.id', 'deviceId')
    .select(['id', 'name', 'personId', 'lastSyncAt', 'scanOnlyGymId'])
    .where('gymId', '=', gymId)
    .where('hasKey', '=', 1)
    .where('endedAt', 'is', null)

export const scannerRoutes = [
  route(listScanners, async ({ caller }, context) => {
    const rows = await scannersOf(context, caller.gym.id)
      .orderBy('lastSyncAt', 'desc')
      .orderBy('id')
      .execute()
    const people = await readPeople(
      context,
      caller.gym.id,
      rows.map(({ personId }) => personId),
    )
    const devices = rows.map(({ id, name, personId, lastSyncAt, scanOnlyGymId }): Scanner => ({
      id,
      name: context.vault.unseal(name, id),
      personId,
      personName: people.get(personId)?.name ?? '',
      lastSyncAt: toIso(lastSyncAt),
      scanOnly: scanOnlyGymId === caller.gym.id,
      isCaller: id === caller.deviceId,
    }))
    return { devices }
  }),

  route(revokeScanner, ({ caller, params: { id, deviceId } }, context) =>
    writeGym(context, caller, async (write) => {
      if (deviceId === caller.deviceId)
        throw conflict('own_device', 'This is the device in your hand. Sign out.')
      const scanner = await scannersOf(write, id).where('id', '=', deviceId).executeTakeFirst()
      if (!scanner) throw notFound('That device')
      await shutOutOfGym(write, [deviceId])
    }),
  ),

  route(replacePassKey, ({ caller }, context) => writeGym(context, caller, rotatePassKey)),
]
