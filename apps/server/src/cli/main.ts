import { Command, InvalidArgumentError } from 'commander'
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
  .command('setup')
  .description('run it on this machine as a service, with HTTPS by Caddy; safe to repeat')
  .argument('<host>', 'the name that points at this machine, as in gym.example.com')
  .option('--dry-run', 'only show what would be written and run')
  .option('--yes', 'go ahead without asking')
  .option('--root <folder>', 'write the files under this folder, and leave the commands to you')
  .action(async (host, options) => (await import('./setup.ts')).setup(host, options))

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

program
  .command('backup')
  .description('write an encrypted backup; the server may be running')
  .argument('[path]', 'a new file, or a folder (default: the backup folder)')
  .action(async (path) => (await import('./backup.ts')).backup(path))

program
  .command('restore')
  .description('load a backup into SQLite or PostgreSQL; stop the server first')
  .argument('<file>', 'the backup')
  .option('--check', 'only check that the backup is whole and that the key opens it')
  .option('--replace', 'restore although there is data; a copy of that data is kept')
  .option('--keep-sign-ins', 'keep devices signed in, if none was lost or revoked since the backup')
  .action(async (file, options) => (await import('./backup.ts')).restore(file, options))

program
  .command('first-account')
  .description('print the link that makes the first account')
  .action(async () => (await import('./first-account.ts')).firstAccount())

program
  .command('reset-password')
  .description('print a link with which someone chooses a new password')
  .argument('<email>', 'the address that they sign in with')
  .action(async (email: string) => (await import('./reset-password.ts')).resetPassword(email))

try {
  await program.parseAsync()
} catch (error) {
  const { SetupError } = await import('../settings.ts')
  if (!(error instanceof SetupError)) throw error
  console.error(error.message)
  process.exitCode = 1
}
