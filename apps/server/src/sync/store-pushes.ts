import type { ScanUpload, UndoUpload } from '@gym/domain/api/sync'
import { LIMITS } from '@gym/domain/limits'
import { receiveWithStandIns } from '../backup/stand-ins.ts'
import type { Context } from '../context.ts'
import { writeGymWithin, type GymWrite } from '../gyms/write-gym.ts'
import type { GymCaller } from '../http/access.ts'
import { notInGym } from '../http/errors.ts'
import type { Answer } from '../scans/receive-scans.ts'
import { receiveUndos } from '../scans/receive-undos.ts'
import { groupCommits } from './group-commit.ts'
import type { Mark } from './marks.ts'

/** SQLite holds up every other request while it commits, and this many take some tens of milliseconds. */
const RECORDS_PER_COMMIT = 3 * LIMITS.recordsPerPush

interface Push {
  caller: GymCaller
  scans: ScanUpload[]
  undos: UndoUpload[]
  size: number
}

type Answers = Record<'scans' | 'undos', Answer[]>
type Stored = Answers & { mark: Mark }

export type StorePush = (caller: GymCaller, scans: ScanUpload[], undos: UndoUpload[]) => Promise<Stored>

/**
 * Pushes that would queue for one lock share a transaction instead. On PostgreSQL each gym has its own lock; on
 * SQLite all have the file's.
 */
export function createPushStore(context: () => Context, lockIsPer: 'gym' | 'file'): StorePush {
  const inGroup = groupCommits((pushes: Push[]) => commit(context(), pushes), RECORDS_PER_COMMIT)
  return async (caller, scans, undos) => {
    const push = { caller, scans, undos, size: scans.length + undos.length }
    const answers = await inGroup(lockIsPer === 'gym' ? caller.gym.id : '', push)
    if (!answers) throw notInGym()
    return answers
  }
}

/** A push to a gym that has just been deleted gets null, and does not fail the others. */
async function commit(context: Context, pushes: Push[]): Promise<Map<Push, Stored | null>> {
  const answers = new Map<Push, Stored | null>()
  const counters = new Map<string, number>()
  await context.db.transaction().execute(async (db) => {
    for (const [id, own] of Map.groupBy(pushes, ({ caller }) => caller.gym.id)) {
      const writer = { gym: { id }, personId: null }
      const written = await writeGymWithin(db, context, writer, (write) => receive(write, own))
      own.forEach((push, index) =>
        answers.set(push, written && { ...written.result[index]!, mark: written.gym }),
      )
      if (written) counters.set(id, written.gym.seq)
    }
  })
  for (const [id, seq] of counters) context.changes.announce(id, seq)
  return answers
}

async function receive(write: GymWrite, pushes: Push[]): Promise<Answers[]> {
  const scanAnswers = await receiveWithStandIns(
    write,
    pushes.flatMap(({ caller, scans }) => scans.map((scan) => Object.assign(scan, { scanner: caller }))),
  )
  const answers: Answers[] = []
  for (const { caller, scans, undos } of pushes) {
    answers.push({
      scans: scanAnswers.splice(0, scans.length),
      undos: await receiveUndos({ ...write, actorId: caller.personId }, caller, undos),
    })
  }
  return answers
}
