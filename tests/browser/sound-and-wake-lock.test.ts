// Chromium under Safari's rules, which grant sound and wake locks only within a tap.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { barcode, gymWithStaff, openDesk } from './support/desk.ts'

function rationSound() {
  const isInTap = () => ['touchend', 'click', 'keydown'].includes(window.event?.type)
  const audio = (window.audio = { needsTap: true, played: [] })
  window.AudioContext = class extends AudioContext {
    constructor() {
      super()
      audio.context = this
      this.suspend()
    }
    resume() {
      audio.needsTap &&= !isInTap()
      if (!audio.needsTap) return super.resume()
      return new Promise((done) =>
        this.addEventListener('statechange', () => this.state === 'running' && done()),
      )
    }
  }
  AudioBufferSourceNode.prototype.start = function () {
    audio.played.push(this.context.state)
  }
}

function rationWakeLocks() {
  window.locks = []
  window.refusals = 0
  let wasTapped = false
  navigator.wakeLock.request = async () => {
    wasTapped ||= ['touchend', 'click', 'keydown'].includes(window.event?.type)
    if (!wasTapped) throw (window.refusals++, new DOMException('Permission was denied', 'NotAllowedError'))
    const lock = { released: false, release: async () => void (lock.released = true) }
    window.locks.push(lock)
    return lock
  }
}

test('a desk that was reloaded and left untouched', async (t) => {
  const { server, gym, staff } = await gymWithStaff(t)
  const people = await Promise.all(['Ada', 'Ben', 'Cy'].map((name) => gym.add(name)))
  const desk = await openDesk(t, server, staff)
  const { page } = desk
  await page.addInitScript(rationSound)
  await page.addInitScript(rationWakeLocks)
  await page.reload()
  await desk.isScanning()

  async function scanNext() {
    const { name, code } = people.shift()
    await desk.scan(await barcode(code), 'accepted', name)
  }
  const tap = () => page.getByRole('heading', { name: 'Scanner' }).click()
  const comeBack = () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  const played = () => page.evaluate(() => window.audio.played)
  const heldLocks = () => page.evaluate(() => window.locks.filter(({ released }) => !released).length)
  const canSound = () => page.waitForFunction(() => window.audio.context.state === 'running')
  const interrupt = (needsTap) =>
    page.evaluate((needsTap) => Object.assign(window.audio, { needsTap }).context.suspend(), needsTap)

  await t.test('sounds its verdicts after a tap, but not those from before it', async () => {
    await scanNext()
    await tap()
    await canSound()
    assert.deepEqual(await played(), [])
    await scanNext()
    assert.deepEqual(await played(), ['running'])
  })

  await t.test('has its sound back after a call: on returning, or else at the next tap', async () => {
    await interrupt(false)
    await comeBack()
    await canSound()
    await interrupt(true)
    await tap()
    await scanNext()
    assert.deepEqual(await played(), ['running', 'running'])
  })

  await t.test('stays awake from the first tap, with one lock however many follow', async () => {
    assert.ok((await page.evaluate(() => window.refusals)) > 0)
    await tap()
    assert.equal(await heldLocks(), 1)
  })

  await t.test('stays awake again after the page was hidden', async () => {
    await page.evaluate(() => Promise.all(window.locks.map((lock) => lock.release())))
    await comeBack()
    assert.equal(await heldLocks(), 1)
  })

  await t.test('may sleep once the scanner is left', async () => {
    await desk.openTab('Settings')
    await page.waitForFunction(() => window.locks.every(({ released }) => released))
    await page.getByRole('heading', { name: 'Settings' }).click()
    assert.equal(await heldLocks(), 0)
  })
})
