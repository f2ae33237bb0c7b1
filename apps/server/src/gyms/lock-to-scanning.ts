import type { Account } from '@gym/domain/api/auth'
import { lockToScanning } from '@gym/domain/api/kiosk'
import { firstName } from '@gym/domain/person'
import { route } from '../http/route.ts'

/** There is no way back but a new sign-in, so neither a kiosk's PIN nor its tokens are worth more than scanning. */
export const lockToScanningRoute = route(lockToScanning, async ({ caller }, { db }) => {
  await db
    .updateTable('devices')
    .set({ scanOnlyGymId: caller.gym.id })
    .where('id', '=', caller.deviceId)
    .execute()
})

/** No e-mail address, no pass and no other gym. */
export const accountForKiosk = (account: Account, gymId: string): Account => ({
  ...account,
  name: firstName(account.name),
  email: null,
  revokedBy: [],
  gyms: account.gyms
    .filter(({ gym }) => gym.id === gymId)
    .map(({ gym, person }) => ({
      gym,
      person: { ...person, name: firstName(person.name), code: undefined },
    })),
})
