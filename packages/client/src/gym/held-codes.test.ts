import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createSightingFilter } from './held-codes.ts'

/** The codes that become scans, out of frames given as `[milliseconds since the last, code]`. */
function scansFrom(frames) {
  let time = 0
  const isNew = createSightingFilter(() => time)
  return frames.flatMap(([pause, code]) => {
    time += pause
    return isNew(code) ? code : []
  })
}

test('a code that stays in front of the camera is one scan, however long it stays', () => {
  assert.deepEqual(scansFrom(Array(1000).fill([300, 'mia'])), ['mia'])
})

test('a different code is read at once, and two that take turns are one scan each', () => {
  assert.deepEqual(scansFrom(['mia', 'ben', 'mia', 'ben'].map((code) => [1, code])), ['mia', 'ben'])
})

test('a code is a new scan once it has been out of sight for over two and a half seconds', () => {
  assert.deepEqual(scansFrom([0, 2500, 2501].map((pause) => [pause, 'mia'])), ['mia', 'mia'])
})
