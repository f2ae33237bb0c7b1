import { hash } from 'node:crypto'
import type { Person, Scan } from '@gym/domain/api/records'
import { can, rolesThatCan } from '@gym/domain/permissions'
import type { Store } from '../db/engine.ts'
import { prepared } from '../db/prepared.ts'
import type { GymCaller } from '../http/access.ts'
import { personForKiosk, personForMember, personForOwner, personForScanner } from '../people/person-views.ts'
import type { StoredPerson } from '../people/stored-person.ts'
import { scanForMember, scanForScanner, type PulledScan } from '../scans/scan-views.ts'

/** What one caller may pull. */
export interface Audience {
  /** Differs whenever anything below would. */
  signature: string
  isScanner: boolean
  seesAllShifts: boolean
  /** Those whose passes and whole history the caller gets: themselves and their children. */
  household: string[]
  personView(person: StoredPerson): Person
  scanView(row: PulledScan): Scan
}

const wardsOf = prepared(({ db }, { personId }: { personId: string }) =>
  db
    .selectFrom('people')
    .select('id')
    .where('guardianId', '=', personId)
    // A staff pass clocks paid hours, so it stays with its holder.
    .where('role', 'not in', rolesThatCan('scan'))
    .orderBy('id'),
)

export async function audienceOf(store: Store, { personId, role, scanOnly }: GymCaller): Promise<Audience> {
  const wards = await wardsOf(store, { personId })
  const household = scanOnly ? [] : [personId, ...wards.map(({ id }) => id)]
  const isScanner = can(role, 'scan')
  const isOwner = can(role, 'manage')
  const scannerView = scanOnly ? personForKiosk : personForScanner
  return {
    signature: hash('sha256', [role, ...household].join(), 'base64url').slice(0, 12),
    isScanner,
    seesAllShifts: isOwner,
    household,
    personView: isOwner ? personForOwner : isScanner ? scannerView : personForMember,
    scanView: isScanner ? scanForScanner : scanForMember,
  }
}
