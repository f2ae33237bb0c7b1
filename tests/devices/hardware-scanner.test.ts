import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createKeyReader } from '@gym/client/keyboard/key-reader'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { keysFor, LAYOUTS } from '../support/keyboards.ts'
import { testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

test('a scanner that types like a keyboard', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const mia = await gym.add('Mia', { tag: '0013748911' })
  const ben = await gym.add('Ben', { tag: 'Zq-00742a' })
  await gym.add('Ada', { tag: '036000291452' })
  await Promise.all([gym.add('Twelve', { tag: '12' }), gym.add('Thirty-four', { tag: '34' })])
  const phone = await testDevice(t, server, gym.owner)
  phone.network.set('down')

  const scans = []
  const reader = createKeyReader()
  reader.onScan((readings) => scans.push(phone.gym.desk.scanTyped(readings)))
  let at = 0
  const press = (text, { pace = 5, takeBack = undefined, ...layouts } = {}) =>
    keysFor(text, layouts).map((key) => reader.press({ ...key, at: (at += pace), takeBack }))
  const names = async () => (await Promise.all(scans.splice(0))).flat().map(({ person }) => person?.name)
  const read = (text, options) => ((at += 10_000), press(text, options), names())

  const setUps = Object.keys(LAYOUTS).flatMap((computer) =>
    (computer === 'russian' ? ['us'] : ['us', computer]).flatMap((scanner) =>
      [false, true].map((capsLock) => ({ scanner, computer, capsLock })),
    ),
  )

  await t.test('is understood under every layout, with Caps Lock on or off', async () => {
    for (const setUp of setUps) {
      const found = await read(`${mia.code}\n${mia.tag}\n${ben.tag}\n`, setUp)
      assert.deepEqual(found, ['Mia', 'Mia', 'Ben'], JSON.stringify(setUp))
    }
  })

  await t.test('may send its usual prefixes, under every layout', async () => {
    for (const setUp of setUps) {
      for (const prefix of [']Q1', ']C0', ']d2', '\\000026', ']Q2\\000026']) {
        const [pass, tag, other] = [mia.code, mia.tag, ben.tag].map((code) => prefix + code)
        const found = await read(`${pass}\n${tag}\n${tag}${other}\n${other}${pass}\n`, setUp)
        assert.deepEqual(
          found,
          ['Mia', 'Mia', 'Mia', 'Ben', 'Ben', 'Mia'],
          JSON.stringify({ prefix, ...setUp }),
        )
      }
    }
  })

  await t.test("keeps a tag's leading zeros, except the one that UPC-A has as EAN-13", async () => {
    assert.deepEqual(await read('13748911\n00013748911\n0036000291452\n'), [undefined, undefined, 'Ada'])
  })

  await t.test('gives a verdict each for scans that run together', async () => {
    assert.deepEqual(await read(`${mia.tag}${ben.tag}\n`), ['Mia', 'Ben'])
    assert.deepEqual(await read(`${mia.code}${ben.code}\n\n`), ['Mia', 'Ben'])
    assert.deepEqual(await read(`${ben.tag}${mia.code}${ben.tag}\t`), ['Ben', 'Mia', 'Ben'])
  })

  await t.test("never makes members' tags out of a stranger's number", async () => {
    assert.deepEqual(await read(`1234\n${mia.tag}999999\n`), [undefined, undefined])
  })

  await t.test('refuses junk and a torn pass, and reads the next one', async () => {
    assert.deepEqual(await read(`junk\n${mia.code.slice(0, 50)}${ben.code}`), [undefined, undefined, 'Ben'])
  })

  await t.test('needs no Enter after a tag', async () => {
    assert.deepEqual(await read(mia.tag), [])
    await until(() => scans.length > 0)
    assert.deepEqual(await names(), ['Mia'])
  })

  await t.test("leaves a person's own Enter and Tab alone, and takes a tag typed by hand", async () => {
    at += 10_000
    assert.deepEqual(press('\n\ta\t', { pace: 200 }), [false, false, true, false])
    assert.deepEqual(await read(`${mia.tag}\n`, { pace: 400 }), ['Mia'])
  })

  await t.test('takes a scan out of a text field, and leaves typing in it', async () => {
    const takeBack = t.mock.fn()
    assert.deepEqual(await read(`${mia.tag}\n`, { pace: 120, takeBack }), [])
    press('mia', { pace: 120, takeBack })
    at += 500
    press(`${ben.tag}\n${mia.code}\n`, { takeBack })
    assert.deepEqual([await names(), takeBack.mock.callCount()], [['Ben', 'Mia'], 2])
  })
})
