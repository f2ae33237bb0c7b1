import { execFileSync } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { chownSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { freePort } from './free-port.ts'
import { fail, findProgram } from './workspace.ts'

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }))
  return { uid: id('-u'), gid: id('-g') }
}

/** Starts a PostgreSQL on loopback that is deleted when this process exits, and gives its URL. */
export async function startThrowAwayCluster(): Promise<string> {
  const initdb =
    findProgram(['initdb'], ['/usr/lib/postgresql/*/bin', '/usr/pgsql-*/bin']) ??
    fail('PostgreSQL was not found. Install it (apt-get install postgresql), or set TEST_DATABASE_URL.')
  const folder = mkdtempSync(join(tmpdir(), 'gym-postgres-'))
  const user = unprivilegedUser()
  if (user) chownSync(folder, user.uid, user.gid)
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(dirname(realpathSync(initdb)), program), ['--pgdata=data', ...args], {
      cwd: folder,
      ...user,
    })

  const password = randomBytes(16).toString('hex')
  writeFileSync(join(folder, 'password'), password)
  run(
    'initdb',
    '--username=gym',
    '--pwfile=password',
    '--auth=scram-sha-256',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  )

  const port = await freePort()
  const options = `-h 127.0.0.1 -p ${port} -k "" -c max_connections=300`
  run('pg_ctl', 'start', '--wait', '--log=log', `--options=${options}`)
  process.on('exit', () => {
    run('pg_ctl', 'stop', '--mode=immediate')
    rmSync(folder, { recursive: true })
  })
  return `postgres://gym:${password}@127.0.0.1:${port}/postgres`
}
