import { randomUUID } from 'node:crypto'
import { join } from 'node:path'
import { firstAccountToken } from '@gym/server/auth/first-account'
import { readSettings } from '@gym/server/settings'
import { startServer } from '@gym/server/start-server'
import pg from 'pg'
import { defer, tempFolder } from './cleanup.ts'
import { testClock } from './clock.ts'
import { until } from './until.ts'

async function onPostgres(sql) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL)
  await client.connect()
  await client.query(sql).finally(() => client.end())
}

export async function throwAwayDatabase(t) {
  const name = `gym_${randomUUID().replaceAll('-', '')}`
  await onPostgres(`create database ${name}`)
  defer(t, () => onPostgres(`drop database ${name} with (force)`))
  return Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href
}

/** The settings of a server with nothing stored yet: on PostgreSQL when TEST_DATABASE_URL is set. */
export async function freshEnvironment(t, env = {}) {
  const folder = tempFolder(t)
  const usePostgres = process.env.TEST_DATABASE_URL && !('DATABASE_URL' in env)
  return {
    PORT: '0',
    GYM_DATA_DIR: join(folder, 'data'),
    GYM_KEY_FILE: join(folder, 'master.key'),
    GYM_LOG_LEVEL: 'error',
    GYM_SIGN_UP: 'open',
    DATABASE_URL: usePostgres ? await throwAwayDatabase(t) : undefined,
    ...env,
  }
}

/** The real server, in this process, on a clock that the test moves. */
export async function testServer(t, { clock = testClock(), env = {} } = {}) {
  const environment = await freshEnvironment(t, env)
  let running = await startServer(readSettings(environment), clock.now)
  const { url } = running
  const server = {
    url,
    clock,
    environment,
    get context() {
      return running.context
    },
    /** What its first account must bring, if anything. */
    firstAccountToken: () =>
      environment.GYM_SIGN_UP === 'open' ? undefined : firstAccountToken(running.context),
    async stop() {
      await running?.close()
      running = null
    },
    /** Starts again at the same address. */
    async start(changes = {}) {
      Object.assign(environment, { PORT: new URL(url).port }, changes)
      running = await startServer(readSettings(environment), clock.now)
      // Uses up the pooled connections to the server that stopped.
      await until(() =>
        fetch(`${url}/health`).then(
          (answer) => answer.text(),
          () => false,
        ),
      )
    },
  }
  defer(t, server.stop)
  return server
}
