import { Command, InvalidArgumentError } from 'commander'
import { SetupError } from '../settings.ts'
import { version } from '../version.ts'

// Each command loads its code when it runs, so that the others start quickly.
const program = new Command('gym-attendance')
  .description('QR check-in and attendance for gyms. Settings come from the environment.')
  .version(version)

program
  .command('serve')
  .description('serve the API and the browser app')
  .action(async () => (await import('./serve.ts')).serve())

program
  .command('demo')
  .description('serve a throw-away sample gym, with a sign-in for each role')
  .action(async () => (await import('./demo.ts')).demo())

program
  .command('import')
  .description('add and update people from a CSV, TSV or .xlsx file')
  .argument('<file>')
  .option('--dry-run', 'change nothing; without --gym, only read the file')
  .option('--json', 'print the people and the problems as JSON')
  .option('--gym <name or id>', 'needed when the server has several')
  .option(
    '--answer <key=choice>',
    'answer a question, or choose a column, as in tag=C (repeatable)',
    addAnswer,
  )
  .option('--yes', 'import without asking for confirmation')
  .action(async (file, options) => (await import('./import.ts')).importFile(file, options))

function addAnswer(text: string, answers: object = {}): object {
  const [, key, choice] = /^(.+?)=(.+)$/.exec(text) ?? []
  if (!key) throw new InvalidArgumentError('Write it as key=choice.')
  return { ...answers, [key]: choice }
}

try {
  await program.parseAsync()
} catch (error) {
  if (!(error instanceof SetupError)) throw error
  console.error(error.message)
  process.exitCode = 1
}
