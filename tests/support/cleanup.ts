import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const stacks = new WeakMap()

/** Like `t.after`, but last in, first out: devices close before their server, and that before its folder. */
export function defer(t, cleanup) {
  if (!stacks.has(t)) {
    const stack = new AsyncDisposableStack()
    stacks.set(t, stack)
    t.after(() => stack.disposeAsync())
  }
  stacks.get(t).defer(cleanup)
}

export function tempFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'gym-test-'))
  defer(t, () => rmSync(folder, { recursive: true, force: true }))
  return folder
}
