import { fault, frame, MOST_FRAMES, type Fault } from './api/faults.ts'

/** Where a fault happened. Anything but a known role or mode is dropped. */
export interface FaultPlace {
  role?: unknown
  mode?: unknown
}

// V8 and Hermes write `at name (file:1:2)`; Firefox and Safari write `name@file:1:2`.
const CALLER = /^\s*at (?:async |new )?(\S+) \(|^([^@\s]+)@/
const POSITION = /([^/\\\s(@]+):(\d+):(\d+)\)?$/
const LONGEST_LINE = 500

export function describeFault(error: unknown, handled: boolean, { role, mode }: FaultPlace): Fault {
  const { name, code, message, stack } = Object(error) as Record<string, unknown>
  const lines = typeof stack === 'string' ? stack.replace(String(message), '').split('\n') : []
  const frames = lines.slice(0, MOST_FRAMES).flatMap((text) => {
    const [, file, line, column] = POSITION.exec(text.slice(-LONGEST_LINE)) ?? []
    const [, v8, gecko] = CALLER.exec(text) ?? []
    return (
      frame.safeParse({ file, function: v8 ?? gecko, line: Number(line), column: Number(column) }).data ?? []
    )
  })
  return fault.parse({ type: name, code, frames, handled, role, mode })
}

/** The fault in Sentry's event format. */
export function sentryEvent(
  { type, code, frames, handled, role, mode }: Fault,
  tags: Record<string, string>,
) {
  const outermostFirst = [...frames].reverse().map(({ file, function: caller, line, column }) => ({
    filename: `app:///${file}`,
    function: caller,
    lineno: line,
    colno: column,
  }))
  const mechanism = { type: handled ? 'generic' : 'onerror', handled }
  return {
    level: handled ? ('error' as const) : ('fatal' as const),
    exception: { values: [{ type, value: code, mechanism, stacktrace: { frames: outermostFirst } }] },
    tags: { role: role ?? 'none', mode: mode ?? 'none', ...tags },
  }
}
