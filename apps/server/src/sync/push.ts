import { push, scanUpload, undoUpload, type Receipt } from '@gym/domain/api/sync'
import { toIso } from '@gym/domain/time'
import { z } from 'zod'
import { notePush } from '../gyms/gym-devices.ts'
import { describeFields, fieldsOf } from '../http/errors.ts'
import { route } from '../http/route.ts'
import type { Answer } from '../scans/receive-scans.ts'
import { signMark } from './marks.ts'
import { noticeLoss } from './notice-loss.ts'

const [scanSchema, undoSchema] = [z.compile(scanUpload), z.compile(undoUpload)]

/** The answer is sent only after the commit, so a stored record is on disk. */
export const pushRoute = route(push, async ({ caller, body }, context) => {
  const scans = checkEach(body.scans, scanSchema)
  const undos = checkEach(body.undos ?? [], undoSchema)
  await noticeLoss(context, caller.gym, body.mark)
  const answers = await context.storePush(caller, scans.valid, undos.valid)
  await notePush(context, caller)
  return {
    outcomes: [...scans.receipts(answers.scans), ...undos.receipts(answers.undos)],
    mark: signMark(context.vault, caller.gym.id, answers.mark),
    serverTime: toIso(context.now()),
  }
})

/** A malformed record is rejected by itself, and the rest go on. Each is answered in its place. */
function checkEach<Upload>(
  records: readonly unknown[],
  schema: z.ZodType<Upload>,
): { valid: Upload[]; receipts(answersToValid: Answer[]): Receipt[] } {
  const parsed = records.map((record) => schema.safeParse(record))
  return {
    valid: parsed.filter((each) => each.success).map(({ data }) => data),
    receipts(answersToValid) {
      const answers = answersToValid.values()
      return parsed.map(({ error }, index) => {
        const answer = error ? describeFields(fieldsOf(error, 'record')) : answers.next().value!
        const given = (records[index] as { id?: unknown } | null)?.id
        const id = typeof given === 'string' ? given : null
        return typeof answer === 'string'
          ? { id, status: 'rejected', problem: answer }
          : { id, status: 'stored', outcome: answer.outcome }
      })
    },
  }
}
