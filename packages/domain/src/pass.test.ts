import assert from 'node:assert/strict'
import { createHmac } from 'node:crypto'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { looksLikePass, signPass, verifyPass } from './pass.ts'

const key = fc.uint8Array({ minLength: 32, maxLength: 32 }).map((bytes) => Buffer.from(bytes).toString('hex'))
const issued = fc
  .record({
    gymId: fc.uuid(),
    personId: fc.uuid(),
    codeVersion: fc.integer({ min: 1, max: 999_999_999 }),
    key,
  })
  .map(({ key: signer, ...pass }) => ({
    pass,
    key: signer,
    code: signPass(pass, signer),
    read: (text, gymId = pass.gymId) => verifyPass(text, gymId, [{ version: 1, key: signer }]),
  }))

const holds = (...property) => fc.assert(fc.property(...property), { seed: 1, numRuns: 500 })

test('a pass ends in the first 16 hex digits of the HMAC of the rest, and reads back as it was signed', async () => {
  await holds(issued, ({ pass, key: signer, code, read }) => {
    const signed = `GA1.${pass.gymId}.${pass.personId}.${pass.codeVersion}`
    const mac = createHmac('sha256', Buffer.from(signer, 'hex')).update(signed).digest('hex')
    assert.equal(code, `${signed}.${mac.slice(0, 16)}`)
    assert.deepEqual(read(code), { ...pass, keyVersion: 1 })
  })
})

test('no pass with one character changed, added or dropped is accepted', async () => {
  const [{ code, read }] = await fc.sample(issued, { seed: 1, numRuns: 1 })
  for (let at = 0; at <= code.length; at++) {
    for (const put of ['', ...'0123456789abcdefABCDEFG.-+ \n\0０']) {
      for (const altered of [0, 1].map((cut) => code.slice(0, at) + put + code.slice(at + cut))) {
        if (altered !== code) assert.equal(read(altered), null, altered)
      }
    }
  }
})

test("no pass with another person, version or signature put in is accepted, nor another gym's", async () => {
  await holds(issued, issued, fc.integer({ min: 1, max: 4 }), ({ code, read }, other, part) => {
    const spliced = code.split('.').with(part, other.code.split('.')[part]).join('.')
    if (spliced !== code) assert.equal(read(spliced), null)
    const foreign = signPass({ ...other.pass, gymId: '00000000-0000-0000-0000-000000000000' }, other.key)
    assert.equal(other.read(foreign), null)
  })
})

test('a pass signed with any other key is refused', async () => {
  await holds(
    issued,
    key,
    ({ pass, key: signer, read }, other) => other === signer || !read(signPass(pass, other)),
  )
})

test('whatever a camera reads, the answer is a refusal and never a crash', async () => {
  const parts = fc
    .array(fc.oneof(fc.uuid(), fc.nat().map(String), fc.string()))
    .map((all) => ['GA1', ...all].join('.'))
  await holds(issued, fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl(), parts), ({ code, read }, junk) => {
    assert.equal(read(junk), null)
    if (junk)
      assert.deepEqual(
        [read(junk + code), read(code + junk), looksLikePass(code + junk)],
        [null, null, false],
      )
  })
})
