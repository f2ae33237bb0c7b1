import type { Session } from '@gym/domain/api/records'
import type { SessionType } from '@gym/domain/session'
import type { Format } from '../../state/format'

export const sessionTimes = ({ startsAt, endsAt }: Session, format: Format): string =>
  `${format.time(startsAt)} – ${format.time(endsAt)}`

/** A personal session's places are its invitations. */
export const turnout = ({ type, invitedIds, capacity }: Session, attended: number): string =>
  `${attended} of ${type === 'personal' ? invitedIds.length : capacity}`

export const TYPE_LABELS: Record<SessionType, string> = { group: 'Group', personal: 'Personal' }
