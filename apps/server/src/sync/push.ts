import { push, scanUpload, undoUpload, type Receipt } from '@gym/domain/api/sync'
import { toIso } from '@gym/domain/time'
import type { z } from 'zod'
import { receiveWithStandIns } from '../backup/stand-ins.ts'
import type { ScanRow } from '../db/schema.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { describeFields, fieldsOf } from '../http/errors.ts'
import { route } from '../http/route.ts'
import { receiveUndos } from '../scans/receive-undos.ts'

/** The answer is sent only after the commit, so a stored record is on disk. */
export const pushRoute = route(push, async ({ caller, body: { scans, undos = [] } }, context) => {
  const outcomes = await writeGym(context, caller, async (write) => [
    ...(await receiveEach(scans, scanUpload, (valid) => receiveWithStandIns(write, caller, valid))),
    ...(await receiveEach(undos, undoUpload, (valid) => receiveUndos(write, caller, valid))),
  ])
  return { outcomes, serverTime: toIso(context.now()) }
})

/** Answers each record in its place. A malformed one is rejected by itself, and the rest go on. */
async function receiveEach<Upload>(
  records: readonly unknown[],
  schema: z.ZodType<Upload>,
  receive: (valid: Upload[]) => Promise<(ScanRow | string)[]>,
): Promise<Receipt[]> {
  const parsed = records.map((record) => schema.safeParse(record))
  const answers = (await receive(parsed.flatMap(({ success, data }) => (success ? [data] : [])))).values()
  return parsed.map(({ error }, index) => {
    const answer = error
      ? describeFields(fieldsOf(error, 'record'))
      : (answers.next().value as ScanRow | string)
    const given = (records[index] as { id?: unknown } | null)?.id
    const id = typeof given === 'string' ? given : null
    return typeof answer === 'string'
      ? { id, status: 'rejected', problem: answer }
      : { id, status: 'stored', outcome: answer.outcome }
  })
}
