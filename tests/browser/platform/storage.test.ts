import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { isDamage } from '@gym/client/damage'
import { addPerson, names, openRoster, startSite } from './bare-page.ts'

const NAME = 'Zebediah Quill'

async function siteWithMember(t) {
  const site = await startSite(t)
  const page = await site.openTab()
  await openRoster(page)
  await addPerson(page, NAME)
  return { site, page }
}

test('names and tokens survive a restart and cannot be read from the browser’s files', async (t) => {
  const { site, page } = await siteWithMember(t)
  await page.evaluate(async (name) => {
    await storage.secrets.set('token', name)
    // Written in the clear, to show that the search below reads the right files.
    const file = await (await navigator.storage.getDirectory()).getFileHandle('control', { create: true })
    await new Blob(['Plain Control']).stream().pipeTo(await file.createWritable())
  }, NAME)
  await site.quitBrowser()

  const stored = readdirSync(site.profile, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name)))
  assert.ok(stored.some((bytes) => bytes.includes('Plain Control')))
  assert.ok(!stored.some((bytes) => bytes.includes(NAME) || bytes.includes(NAME, 0, 'utf16le')))

  const later = await site.openTab()
  await openRoster(later)
  assert.deepEqual(await names(later), [NAME])
  assert.equal(await later.evaluate(() => storage.secrets.get('token')), NAME)
})

test('a reload in the middle of a write keeps everything before it and none of it', async (t) => {
  const { page } = await siteWithMember(t)
  await page.evaluate(async () => {
    const count = 'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n LIMIT ?)'
    const usage = async () => (await navigator.storage.estimate()).usage
    await db.write([
      { sql: `${count} INSERT INTO people SELECT printf('%.1000c', 'a') FROM n`, rows: [[2000]] },
    ])
    const before = await usage()
    // With a small cache, uncommitted pages reach the disk. The last statement never ends.
    await db.read('PRAGMA cache_size = 10')
    void db.write([
      { sql: "UPDATE people SET name = printf('%.3000c', 'b')" },
      { sql: `${count} SELECT count(*) FROM n`, rows: [[-1]] },
    ])
    while ((await usage()) < before + 3_000_000) await new Promise(requestAnimationFrame)
  })
  await page.reload()
  await openRoster(page)
  assert.deepEqual(await names(page), [NAME, ...Array(2000).fill('a'.repeat(1000))])
})

test('a second tab waits its turn, then finds the same data', async (t) => {
  const { site, page } = await siteWithMember(t)
  const second = await site.openTab()
  const opened = openRoster(second)
  await second.evaluate(async () => {
    const { turn } = await import('/platform.js')
    while (!turn.get().hasWaited) await new Promise((done) => setTimeout(done, 20))
  })
  assert.equal(await second.evaluate(() => typeof storage), 'undefined')
  await page.close()
  await opened
  assert.deepEqual(await names(second), [NAME])
})

test('many gyms can be open at once, and one gym twice', async (t) => {
  const { page } = await siteWithMember(t)
  await page.evaluate(async () => {
    const opened = await Promise.all(['gym', ...'abcdefgh'].map((name) => storage.openDatabase(name)))
    for (const database of opened) await database.write([{ sql: 'CREATE TABLE scans (id)' }])
    for (const database of opened) await database.close()
  })
  assert.deepEqual(await page.evaluate(() => db.read('SELECT * FROM scans')), [])
})

test('a missing key is never replaced while there is data that needs it', async (t) => {
  const { site, page } = await siteWithMember(t)
  await page.close()
  const blank = await site.openTab('/platform.js')
  await blank.evaluate(
    () => new Promise((done) => (indexedDB.deleteDatabase('vault').onsuccess = () => done())),
  )
  await assert.rejects(openRoster(await site.openTab()), /key to the data in this browser is missing/)
})

/** Flips a byte of the roster's file. The pool puts a header of 4,096 bytes, which names the file, before it. */
async function damageRoster(site, page, offset) {
  await page.evaluate(() => db.close())
  await page.close()
  const later = await site.openTab('/platform.js')
  await later.evaluate(async (position) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('databases')
    for await (const handle of (await folder.getDirectoryHandle('.opaque')).values()) {
      const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer())
      if (!new TextDecoder().decode(bytes).startsWith('/gym.db\0')) continue
      bytes[position] ^= 1
      let file
      while (!(file = await handle.createWritable().catch(() => null)));
      await file.write(bytes)
      await file.close()
    }
  }, 4096 + offset)
  return site.openTab()
}

for (const [place, offset] of Object.entries({ header: 200, rows: 4096 + 200 })) {
  test(`damage to a database’s ${place} is known as damage, and a new one can take its place`, async (t) => {
    const { site, page } = await siteWithMember(t)
    const later = await damageRoster(site, page, offset)
    await assert.rejects(
      openRoster(later).then(() => names(later)),
      isDamage,
    )
    const listed = await later.evaluate(async () => {
      await db.close().catch(() => {})
      const before = await storage.listDatabases()
      await storage.removeDatabase('gym')
      const after = await storage.listDatabases()
      globalThis.db = await storage.openDatabase('gym')
      await db.write([{ sql: 'CREATE TABLE people (name TEXT)' }])
      return [before, after]
    })
    assert.deepEqual(listed, [['gym'], []])
    assert.deepEqual(await names(later), [])
  })
}

/** Lets `loseFiles` close the worker's files under it, as Safari does. */
async function watchFiles(page) {
  await page
    .workers()
    .findLast((worker) => worker.url().includes('storage-worker'))
    .evaluate(() => {
      const { prototype } = FileSystemSyncAccessHandle
      const { write } = prototype
      const handles = new Set()
      prototype.write = function (...given) {
        handles.add(this)
        return write.apply(this, given)
      }
      globalThis.loseFiles = () => handles.forEach((handle) => handle.close())
    })
}

test('files that the browser closes under an open page are opened again, and each write is made once, in order', async (t) => {
  const { page } = await siteWithMember(t)
  const expected = [NAME]
  for (const round of [1, 2]) {
    await watchFiles(page)
    await addPerson(page, `Before ${round}`)
    await page
      .workers()
      .findLast((worker) => worker.url().includes('storage-worker'))
      .evaluate(() => loseFiles())
    const added = ['Ada', 'Bo', 'Cy'].map((name) => `${name} ${round}`)
    await page.evaluate(
      (added) =>
        Promise.all(
          added.map((name) => db.write([{ sql: 'INSERT INTO people VALUES (?)', rows: [[name]] }])),
        ),
      added,
    )
    expected.push(`Before ${round}`, ...added)
  }
  await page.reload()
  await openRoster(page)
  assert.deepEqual(await names(page), expected)
})

test('a statement that fails does not cost the worker its files', async (t) => {
  const { page } = await siteWithMember(t)
  await page.evaluate(() => db.write([{ sql: 'CREATE TEMP TABLE same_connection (id)' }]))
  await assert.rejects(
    page.evaluate(() => db.read('SELECT * FROM nothing_there')),
    /no such table/,
  )
  assert.deepEqual(await page.evaluate(() => db.read('SELECT * FROM same_connection')), [])
})

test('a passing fault is not taken for a private window once anything is stored', async (t) => {
  const { page } = await siteWithMember(t)
  const failFiles = () => {
    StorageManager.prototype.getDirectory = () =>
      Promise.reject(new DOMException('Transient', 'UnknownError'))
  }
  const failVault = () => {
    IDBFactory.prototype.open = () => {
      throw new DOMException('Connection lost', 'UnknownError')
    }
  }
  await page.reload()
  await page.evaluate(failFiles)
  await openRoster(page)
  assert.equal(await page.evaluate(() => storage.storage), 'kept')
  assert.deepEqual(await names(page), [NAME])

  await page.reload()
  await page.evaluate(failFiles)
  await page.evaluate(failVault)
  await assert.rejects(openRoster(page), /Connection lost/)
})
