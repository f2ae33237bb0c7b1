import { pressClock } from '@gym/domain/api/shifts'
import type { Direction } from '@gym/domain/scan'
import type { OpenGym } from './open-gym.ts'

/** Clocks this account's person in or out. It needs the server. */
export async function pressClockButton(
  { sync, call, local }: OpenGym,
  direction: Direction,
  { startsShift }: { startsShift?: boolean } = {},
): Promise<void> {
  // The server must have this device's shift scans, or it would not agree on the direction.
  await sync.upload()
  const { scan } = await call(pressClock, { body: { direction, startsShift } })
  // Kept like any other scan, to be sent again if the server goes back to a backup.
  await local.push([{ kind: 'scan', event: scan }])
  sync.wake()
}
