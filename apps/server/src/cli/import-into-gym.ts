import type { Preview, Question } from '@gym/domain/api/imports'
import { openContext, type Context } from '../context.ts'
import type { GymRow } from '../db/schema.ts'
import { HttpError } from '../http/errors.ts'
import { count, Unreadable } from '../import/file/refusals.ts'
import { prepareImport } from '../import/import-people.ts'
import type { List } from '../import/list/read-list.ts'
import { SetupError } from '../settings.ts'
import { describeLine, type ImportOptions } from './import.ts'
import { limitMemory } from './limit-memory.ts'
import { agrees } from './agrees.ts'
import { serverSettings } from './server-settings.ts'

/** Resolves with the questions that the file raised for this gym. */
export async function importIntoGym(list: List, options: ImportOptions): Promise<Question[]> {
  // With --json, standard output is the JSON's alone.
  const say = options.json ? console.error : console.log
  limitMemory()
  const context = await openContext(serverSettings())
  try {
    const gym = await chooseGym(context, options.gym)
    const { preview, confirm } = await prepareImport(context, gym, list, options.answer ?? {})
    if (preview.plan === null) return preview.questions
    say(describe(gym, preview, list))
    if (options.dryRun) return preview.questions
    if (!options.yes && !(await agrees('Import?')))
      throw new SetupError('Nothing was imported. Confirm, or add --yes.')
    await confirm(context, preview.plan, null)
    say('Imported.')
    return preview.questions
  } catch (error) {
    throw error instanceof HttpError ? new Unreadable(error.message) : error
  } finally {
    await context.close()
  }
}

async function chooseGym({ db }: Context, wanted: string | undefined): Promise<GymRow> {
  const gyms = await db.selectFrom('gyms').selectAll().orderBy('name').execute()
  if (gyms.length === 0) throw new SetupError('There is no gym here yet. Create one in the app first.')
  const [gym, another] = gyms.filter(
    ({ id, name }) => wanted === undefined || wanted === id || wanted === name,
  )
  if (gym && !another) return gym
  throw new SetupError(
    ['Choose a gym with --gym, by its name or id:', ...gyms.map(({ id, name }) => `  ${id}  ${name}`)].join(
      '\n',
    ),
  )
}

function describe({ name }: GymRow, { counts, lines }: Preview, list: List): string {
  const said = new Set(list.remarks)
  return [
    `${name}: ${count(counts.added)} to add, ${count(counts.updated)} to update, ${count(counts.unchanged)} unchanged, ${count(counts.skipped)} skipped.`,
    ...[...lines.updated, ...lines.remarks.filter((line) => !said.has(line))].map(describeLine),
  ].join('\n')
}
