import assert from 'node:assert/strict'
import { test } from 'node:test'
import { parseHostName } from './host-name.ts'

test('a host name is spelled as its certificate will spell it', () => {
  assert.deepEqual(['Gym.Example.com', '24-7.example', 'зал.рф'].map(parseHostName), [
    'gym.example.com',
    '24-7.example',
    'xn--80ann.xn--p1ai',
  ])
})

test('whatever is not a host name is refused before it reaches a file', () => {
  const addresses = ['https://gym.example', 'gym.example/app', 'gym.example:443', '192.0.2.1', '[::1]']
  const malformed = [
    '',
    'localhost',
    'gym..example',
    '-gym.example',
    'gym-.example',
    `${'a'.repeat(64)}.example`,
  ]
  const interpreted = ['*.example.com', "gym.example'", 'gym.example\n', 'gym.example {', '$HOME.example']
  for (const text of [...addresses, ...malformed, ...interpreted]) {
    assert.throws(() => parseHostName(text), /is not a host name/, text)
  }
})
