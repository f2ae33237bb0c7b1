import type { ScanUpload, UndoUpload } from '@gym/domain/api/sync'
import { LIMITS } from '@gym/domain/limits'
import { receiveWithStandIns } from '../backup/stand-ins.ts'
import type { Context } from '../context.ts'
import { writeGym } from '../gyms/write-gym.ts'
import type { GymCaller } from '../http/access.ts'
import type { Answer } from '../scans/receive-scans.ts'
import { receiveUndos } from '../scans/receive-undos.ts'
import { groupCommits } from './group-commit.ts'

/** SQLite holds up every other request while it commits, and this many take some tens of milliseconds. */
const RECORDS_PER_COMMIT = 3 * LIMITS.recordsPerPush

interface Push {
  caller: GymCaller
  scans: ScanUpload[]
  undos: UndoUpload[]
  size: number
}

type Answers = Record<'scans' | 'undos', Answer[]>

export type StorePush = (caller: GymCaller, scans: ScanUpload[], undos: UndoUpload[]) => Promise<Answers>

/** A gym takes one write at a time, so its scanners' pushes share transactions instead of queueing for them. */
export function createPushStore(context: () => Context): StorePush {
  const inGroup = groupCommits((pushes: Push[]) => storeTogether(context(), pushes), RECORDS_PER_COMMIT)
  return (caller, scans, undos) =>
    inGroup(caller.gym.id, { caller, scans, undos, size: scans.length + undos.length })
}

const storeTogether = (context: Context, pushes: Push[]): Promise<Answers[]> =>
  writeGym(context, { gym: pushes[0]!.caller.gym, personId: null }, async (write) => {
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
  })
