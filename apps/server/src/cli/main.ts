import { Command } from 'commander'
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

try {
  await program.parseAsync()
} catch (error) {
  if (!(error instanceof SetupError)) throw error
  console.error(error.message)
  process.exitCode = 1
}
