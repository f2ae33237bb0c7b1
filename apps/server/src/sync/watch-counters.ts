import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND } from '@gym/domain/time'
import type { Context } from '../context.ts'

/**
 * SQLite tells nobody of another process's write, such as an import by command, so the counters are read.
 * Resolves once the server is stopping.
 */
export async function watchCounters(context: Context): Promise<void> {
  const { log, stopping } = context
  while (!stopping.signal.aborted) {
    await catchUp(context).catch((error: unknown) => log.warn({ err: error }, 'Could not look for changes'))
    await sleep(SECOND, undefined, stopping).catch(() => {})
  }
}

async function catchUp({ db, engine, changes }: Context): Promise<void> {
  const awaited = changes.awaitedGyms()
  if (awaited.length === 0) return
  const gyms = await db.selectFrom('gyms').select(['id', 'seq']).where(engine.among('id', awaited)).execute()
  for (const { id, seq } of gyms) changes.announce(id, seq)
}
