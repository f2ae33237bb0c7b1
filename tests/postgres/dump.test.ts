import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { test } from 'node:test'
import { findProgram } from '../../scripts/workspace.ts'
import { testGym } from '../support/gym.ts'
import { sendPrivateDetails, showingIn } from '../support/private-details.ts'
import { testServer } from '../support/server.ts'

test('a dump of the database shows no name, contact detail, note, key or token', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const details = await sendPrivateDetails(server, gym)
  const pgDump = findProgram(['pg_dump'], ['/usr/lib/postgresql/*/bin', '/usr/pgsql-*/bin'])
  const dump = execFileSync(pgDump, [server.environment.DATABASE_URL])
  assert.deepEqual(showingIn(dump, [gym.name, gym.owner.id, ...details]), [gym.name, gym.owner.id])
})
