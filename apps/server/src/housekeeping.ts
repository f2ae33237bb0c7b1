import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE } from '@gym/domain/time'
import { keepDailyBackups } from './backup/daily-backups.ts'
import type { Context } from './context.ts'
import { forgetExpiredRateLimits } from './http/rate-limits.ts'
import { takeKeysFromLapsedStaff } from './people/lapsed-staff.ts'
import { forgetExpiredWrites } from './repeats/kept-writes.ts'

const EVERY = 10 * MINUTE

/** Work that time alone makes due. Every server process runs each job, but never two at the same moment. */
const JOBS: ((context: Context) => Promise<void>)[] = [
  takeKeysFromLapsedStaff,
  forgetExpiredRateLimits,
  forgetExpiredWrites,
  keepDailyBackups,
]

export async function runHousekeeping(context: Context): Promise<void> {
  for (const job of JOBS) {
    await context.engine
      .inTurn(context.db, () => job(context))
      .catch((error: unknown) => {
        context.log.error({ err: error, job: job.name }, 'Housekeeping failed')
        context.monitor.report(error)
      })
  }
}

/** Resolves once the server is stopping and no job is under way. */
export async function startHousekeeping(context: Context): Promise<void> {
  const { signal } = context.stopping
  while (!signal.aborted) {
    await runHousekeeping(context)
    await sleep(EVERY, undefined, { signal }).catch(() => {})
  }
}
