import type { OpenGym } from '@gym/client/gym/open-gym'
import { termsOf } from '@gym/client/gym/session-cache'
import type { Session } from '@gym/domain/api/records'
import { DOORS_OPEN_BEFORE, isOpenForScans } from '@gym/domain/session'

/** The ids of those who came, earliest first. Someone deleted since is stood in for by their scan. */
export async function arrivalsAt({ scans }: OpenGym, sessionId: string): Promise<string[]> {
  return [...new Set((await scans.attendance(sessionId)).map(({ id, personId }) => personId ?? id))]
}

export const doorsOpenAt = ({ startsAt }: Session): number => Date.parse(startsAt) - DOORS_OPEN_BEFORE

export const takesScans = (session: Session, now: number): boolean =>
  session.status !== 'cancelled' && isOpenForScans(termsOf(session), now)
