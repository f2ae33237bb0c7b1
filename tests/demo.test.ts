import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { readdirSync } from 'node:fs'
import { createInterface } from 'node:readline'
import { test } from 'node:test'
import { addDays } from '@gym/domain/days'
import { apiClient } from './support/api.ts'
import { defer, tempFolder } from './support/cleanup.ts'

test("the demo has a sign-in for each role and rows in every report, and leaves a real gym's data alone", async (t) => {
  const folder = tempFolder(t)
  const env = {
    PORT: '0',
    TMPDIR: folder,
    GYM_DATA_DIR: `${folder}/real`,
    DATABASE_URL: 'postgres://127.0.0.1:1/real',
  }
  const main = new URL('../apps/server/src/cli/main.ts', import.meta.url).pathname
  const demo = spawn(process.execPath, [main, 'demo'], { env, stdio: ['ignore', 'pipe', 'inherit'] })
  defer(t, () => demo.kill())
  let said = ''
  for await (const line of createInterface(demo.stdout)) if ((said += `${line}\n`).includes('member@')) break

  const [url] = /http:\/\/[\d.:]+/.exec(said)
  const accounts = {}
  for (const [, role, email, password] of said.matchAll(/^ +(\w+) +(\S+) +(\w+)$/gm)) {
    accounts[role] = apiClient(url, await apiClient(url).post('/auth/sign-in', { email, password }))
    assert.equal((await accounts[role].get('/me')).gyms[0].person.role, role)
  }
  assert.equal(Object.keys(accounts).length, 4)

  const { owner } = accounts
  const path = `/gyms/${(await owner.get('/me')).gyms[0].gym.id}`
  const { day } = await owner.get(`${path}/dashboard`)
  const lists = ['check-ins', 'attendance', 'refused', 'overrides', 'conflicts'].map(
    (list) => `scans?list=${list}`,
  )
  for (const report of [...lists, 'sessions?', 'audit?', 'hours?']) {
    const { rows, people } = await owner.get(
      `${path}/reports/${report}&from=${addDays(day.from, -7)}&to=${day.from}`,
    )
    assert.ok((rows ?? people).length > 0, report)
  }
  const { series, dropped } = await owner.get(`${path}/trends`)
  assert.ok(series.length === 5 && dropped.length > 0)

  demo.kill()
  await once(demo, 'exit')
  assert.deepEqual(readdirSync(folder), [])
})
