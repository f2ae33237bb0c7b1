import assert from 'node:assert/strict'
import { test } from 'node:test'
import { describeFault } from './fault.ts'

test("each engine's stack gives the same frame", () => {
  for (const stack of [
    'TypeError: no\n    at async judge (https://gym.example/_expo/index.js:3:14)',
    'TypeError: no\n    at judge (address at index.js:3:14)',
    'judge@https://gym.example/_expo/index.js:3:14',
  ]) {
    const { frames } = describeFault({ message: 'no', stack }, true, {})
    assert.deepEqual(frames, [{ file: 'index.js', function: 'judge', line: 3, column: 14 }])
  }
})

test('a name or a pass gets into a fault by no field', () => {
  const error = Object.assign(new Error('Mia\n    at Mia (Mia.js:1:1)'), { name: 'Mia', code: 'GA1.Mia' })
  error.stack += '\n    at https://gym.example/join/Mia:1:1'
  for (const thrown of [error, 'Mia', { person: 'Mia' }, null]) {
    assert.doesNotMatch(JSON.stringify(describeFault(thrown, true, { role: 'Mia', mode: 'Mia' })), /Mia/)
  }
})
