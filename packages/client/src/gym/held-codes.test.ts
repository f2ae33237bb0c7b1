import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createCameraReader } from './held-codes.ts'

/** The codes that become scans, out of frames given as `[milliseconds since the last, ...codes]`. */
async function scansFrom(frames) {
  const scans = []
  let [time, welcomedAt] = [0, -Infinity]
  const read = createCameraReader()
  const parts = {
    now: () => time,
    isStray: async (code) => code === 'drink',
    isShowingWelcome: () => time - welcomedAt < 2000,
    async scan(code) {
      scans.push(code)
      if (code !== 'drink') welcomedAt = time
      return code !== 'drink'
    },
  }
  for (const [pause, ...codes] of frames) {
    time += pause
    await Promise.all(codes.map((code) => read(code, parts)))
  }
  return scans
}

const held = (seconds, ...codes) => Array(seconds * 10).fill([100, ...codes])

test('a code that stays in front of the camera is one scan, however long it stays', async () => {
  assert.deepEqual(await scansFrom(Array(1000).fill([300, 'mia'])), ['mia'])
})

test('a different code is read at once, and two that take turns are one scan each', async () => {
  assert.deepEqual(await scansFrom(['mia', 'ben', 'mia', 'ben'].map((code) => [1, code])), ['mia', 'ben'])
})

test('a pass shown again after two seconds is answered, and one that the camera lost for a moment is not', async () => {
  assert.deepEqual(await scansFrom([0, 1500, 2000].map((pause) => [pause, 'mia'])), ['mia', 'mia'])
})

test("a drink's barcode beside a pass, or just after it, is no scan", async () => {
  assert.deepEqual(await scansFrom(held(10, 'drink', 'mia')), ['mia'])
  assert.deepEqual(await scansFrom([[0, 'mia'], ...held(1, 'drink')]), ['mia'])
})

test('a stray code is answered when it is alone, or once the welcome before it is over', async () => {
  assert.deepEqual(await scansFrom(held(5, 'drink')), ['drink'])
  assert.deepEqual(await scansFrom([[0, 'mia'], ...held(5, 'drink')]), ['mia', 'drink'])
})
