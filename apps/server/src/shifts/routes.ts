import { getMyWeek, pressClock } from '@gym/domain/api/shifts'
import type { ScanUpload } from '@gym/domain/api/sync'
import { weekOf } from '@gym/domain/days'
import { REASON_MESSAGES } from '@gym/domain/messages'
import { toIso } from '@gym/domain/time'
import { judge } from '@gym/domain/verdict'
import { v7 as uuid } from 'uuid'
import { writeGym } from '../gyms/write-gym.ts'
import { conflict } from '../http/errors.ts'
import { route } from '../http/route.ts'
import { requirePerson } from '../people/read-people.ts'
import { receiveScans } from '../scans/receive-scans.ts'
import { checkRoutes } from './check-shift.ts'
import { correctionRoutes } from './correct-shift.ts'
import { punchRoutes } from './punch-routes.ts'
import { readShifts } from './read-shifts.ts'
import { shiftViews, totalsOf } from './shift-views.ts'

export const shiftRoutes = [
  route(getMyWeek, async ({ caller: { gym, personId } }, context) => {
    const calendar = context.calendarOf(gym)
    const now = context.now()
    const span = calendar.spanOf(weekOf(calendar.dayOf(now), gym.weekStartsOn))
    const shiftsBy = await readShifts(context, { gymId: gym.id, personId, span, calendar, now })
    const shifts = shiftsBy.get(personId) ?? []
    return { ...totalsOf(shifts, span), shifts: await shiftViews(context, gym.id, shifts, span) }
  }),

  route(pressClock, ({ caller, body: { direction, startsShift } }, context) =>
    writeGym(context, caller, async (write) => {
      const { personId, deviceId } = caller
      const person = await requirePerson(write, write.gym.id, personId)
      const verdict = judge({
        credential: { method: 'button' },
        person,
        door: { mode: 'shift', clock: { openSince: person.openSince, lastEventAt: person.lastClockAt } },
        at: write.now,
        day: write.calendar.dayOf(write.now),
      })
      if ('reason' in verdict) throw conflict(verdict.result, REASON_MESSAGES[verdict.reason])
      if (verdict.result === 'duplicate')
        throw conflict('too_soon', 'You clocked in or out less than a minute ago.')
      if (verdict.direction !== direction && !startsShift)
        throw conflict('already_clocked', `You are already clocked ${direction}.`)
      const scan: ScanUpload = {
        id: uuid(),
        personId,
        deviceId,
        mode: 'shift',
        method: 'button',
        scannedAt: toIso(write.now),
        result: 'accepted',
        direction,
        startsShift,
      }
      await receiveScans(write, [{ ...scan, scanner: caller }])
      return { scan }
    }),
  ),

  ...punchRoutes,
  ...correctionRoutes,
  ...checkRoutes,
]
