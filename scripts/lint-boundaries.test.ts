import assert from 'node:assert/strict'
import { test } from 'node:test'
import { Linter } from 'eslint'
import { boundaries } from './lint-boundaries.js'

const DOMAIN = 'packages/domain/src/rule.ts'
const CLIENT = 'packages/client/src/store.ts'
const SERVER = 'apps/server/src/route.ts'
const SCREEN = 'apps/mobile/src/features/screen.tsx'
const PLATFORM = 'apps/mobile/src/platform/adapter.ts'

const cases = [
  { code: "import '@gym/client/ports'", refused: [DOMAIN, SERVER] },
  { code: "import '../../../apps/server/src/app.ts'", refused: [DOMAIN, CLIENT, SCREEN, PLATFORM] },
  { code: "import 'node:fs'", refused: [DOMAIN, CLIENT, SCREEN, PLATFORM] },
  { code: "import 'react'", refused: [DOMAIN, CLIENT] },
  { code: "import 'expo-camera'", refused: [DOMAIN, CLIENT, SCREEN] },
  { code: 'Platform.OS', refused: [SCREEN] },
  { code: 'new Date()', refused: [DOMAIN] },
  { code: 'Date.now()', refused: [DOMAIN] },
  { code: 'new Date(0)', refused: [] },
  { code: 'people.toSorted()', refused: [DOMAIN, CLIENT, SCREEN, PLATFORM] },
  { code: 'export let count = 0', refused: [DOMAIN, CLIENT, SERVER, SCREEN, PLATFORM] },
]

for (const { code, refused } of cases) {
  test(`lint refuses \`${code}\` only where it does not belong`, () => {
    const isRefused = (file) => new Linter().verify(code, boundaries, file).length > 0
    assert.deepEqual([DOMAIN, CLIENT, SERVER, SCREEN, PLATFORM].filter(isRefused), refused)
  })
}
