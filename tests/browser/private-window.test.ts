import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { openProfile } from './support/profile.ts'
import { serve } from './support/site.ts'

/** Chromium's own private windows have every kind of storage, so this takes away what other browsers do. */
function refuseStorage(alsoIndexedDb) {
  const { getDirectory } = StorageManager.prototype
  window.listFiles = async () => Array.fromAsync((await getDirectory.call(navigator.storage)).keys())
  StorageManager.prototype.getDirectory = () => Promise.reject(new DOMException('Refused', 'UnknownError'))
  if (!alsoIndexedDb) return
  delete window.indexedDB
  delete Navigator.prototype.serviceWorker
}

async function privateWindow(t, server, { path = '/', alsoIndexedDb = false } = {}) {
  const profile = await openProfile(t, server, { path: '/health' })
  await profile.page.addInitScript(refuseStorage, alsoIndexedDb)
  await profile.page.goto(server.url + path)
  return profile
}

for (const alsoIndexedDb of [false, true]) {
  test(`a member joins and sees their pass with no files${alsoIndexedDb ? ' or IndexedDB' : ''}, and nothing is stored`, async (t) => {
    const server = await serve(t)
    const gym = await testGym(server)
    const { token } = await gym.owner.post(`${gym.path}/people/${(await gym.add('Zoë Müller')).id}/invite`)
    const member = await privateWindow(t, server, { path: `/join/${token}`, alsoIndexedDb })
    await member.fill('E-mail', 'zoe@example.com')
    await member.fill('Password', 'correct horse battery')
    await member.press(/^Join$/)
    await member.page.getByRole('img', { name: 'Your pass' }).waitFor()
    await member.openTab('Settings')
    await member.sees('zoe@example.com')

    assert.deepEqual(await member.page.evaluate(() => listFiles()), [])
    await member.page.goto(`${server.url}/`)
    await member.page.getByLabel('Password', { exact: true }).waitFor()
    const devTools = await member.page.context().newCDPSession(member.page)
    const { objectStoreDataEntries } = await devTools
      .send('IndexedDB.requestData', {
        securityOrigin: server.url,
        databaseName: 'vault',
        objectStoreName: 'entries',
        skipCount: 0,
        pageSize: 9,
      })
      .catch((error) => (alsoIndexedDb ? { objectStoreDataEntries: [] } : Promise.reject(error)))
    assert.deepEqual(objectStoreDataEntries, [])
    assert.deepEqual(member.problems, [])
  })
}

test('a private window says why it does not scan, and still clocks in, which the server records', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const staff = await privateWindow(t, server)
  await staff.signIn(await gym.join('Sam Staff', 'staff'))
  await staff.sees('Scanning needs a normal window')
  await staff.openTab('Shift')
  await staff.press('Clock in')
  await staff.page.getByRole('button', { name: 'Clock out' }).waitFor()
  assert.equal((await gym.pull()).scans.length, 1)
})
