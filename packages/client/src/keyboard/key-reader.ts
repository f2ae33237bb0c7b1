import { looksLikePass } from '@gym/domain/pass'
import { SECOND } from '@gym/domain/time'
import { createSignal } from '../observable.ts'
import { trailingPrefixLength } from './prefixes.ts'
import { isPrintable, readingsOf, type Keystroke } from './readings.ts'

/** No person keeps up fewer milliseconds than this between keys. */
const SCANNER_PACE = 50
/** A scanner that sends no Enter has finished after this long. */
const PAUSE = 0.5 * SECOND
const FORGET_AFTER = 3 * SECOND
/** Fewer keys than this are a slip of the hand, unless Enter follows. */
const FEWEST_KEYS = 4
const MOST_KEYS = 1000
const SHORTEST_PASS = 96
const LONGEST_PASS = 104
const PASS_START = /^.*ga1\./i
const ENDINGS = ['Enter', 'NumpadEnter', 'Tab']

export interface KeyReader {
  /** True if the key belongs to a scan, and so must not press a button or move the focus. */
  press(key: Keystroke): boolean
  /** Listeners are given each scan's possible readings. */
  onScan(listener: (readings: string[]) => void): () => void
}

/** Turns the keys of a scanner that types like a keyboard into scans. */
export function createKeyReader(): KeyReader {
  const scans = createSignal<string[]>()
  let keys: Keystroke[] = []
  let lastKeyAt = -Infinity
  let timer: ReturnType<typeof setTimeout> | undefined

  function report(scan: Keystroke[], readings = readingsOf(scan)): void {
    keys = []
    scan[0]?.takeBack?.()
    scans.emit(readings)
  }

  function end(key: Keystroke): boolean {
    // The scan that this key ends was a pass, which was reported as soon as it was whole.
    if (keys.length === 0) return key.at - lastKeyAt < PAUSE
    const scan = key.takeBack ? lastBurst([...keys, key]).slice(0, -1) : keys
    // A worn tag's number can be typed by hand, but in a text field slow typing is the field's.
    const isScan = isScannerFast(scan) || (!key.takeBack && key.code !== 'Tab')
    if (isScan) report(scan)
    keys = []
    return isScan
  }

  function type(key: Keystroke): boolean {
    if (keys.length === 0 && key.code === 'Space') return false
    keys = [...keys.slice(1 - MOST_KEYS), key]
    lastKeyAt = key.at
    const pass = keys.length >= SHORTEST_PASS && passesBegun(keys).find(looksLikePass)
    if (pass) {
      const start = endWithoutPrefix(keys.slice(0, -pass.length))
      const [before, own] = [keys.slice(0, start), keys.slice(start)]
      if (!key.takeBack && isScannerFast(before)) report(before)
      report(own, [pass])
      return true
    }
    if (key.takeBack) return false
    timer = setTimeout(() => isScannerFast(keys) && !isUnfinished(keys) && report(keys), PAUSE)
    return true
  }

  return {
    press(key) {
      const isEnding = ENDINGS.includes(key.code)
      if (!isEnding && !isPrintable(key)) return false
      clearTimeout(timer)
      const focusMoved = keys.length > 0 && !keys[0]?.takeBack !== !key.takeBack
      if (focusMoved || key.at - lastKeyAt > FORGET_AFTER) keys = []
      return isEnding ? end(key) : type(key)
    },
    onScan: scans.subscribe,
  }
}

/** The last keys as a pass, whole or not, in a pass's letter case. */
const passesBegun = (keys: Keystroke[]): string[] =>
  readingsOf(keys.slice(-LONGEST_PASS))
    .filter((reading) => PASS_START.test(reading))
    .map((reading) => reading.toLowerCase().replace(PASS_START, 'GA1.'))

const endWithoutPrefix = (keys: Keystroke[]): number =>
  keys.length - Math.max(...readingsOf(keys).map(trailingPrefixLength))

/** Bluetooth can stall after a prefix, or in the middle of a pass. The rest is waited for. */
const isUnfinished = (keys: Keystroke[]): boolean =>
  passesBegun(keys).length > 0 || endWithoutPrefix(keys) === 0

const isScannerFast = (keys: Keystroke[]): boolean =>
  keys.length >= FEWEST_KEYS && (keys.at(-1)?.at ?? 0) - (keys[0]?.at ?? 0) < (keys.length - 1) * SCANNER_PACE

function lastBurst(keys: Keystroke[]): Keystroke[] {
  const afterAGap = keys.map(({ at }, index) => at - (keys[index - 1]?.at ?? -Infinity) > 2 * SCANNER_PACE)
  return keys.slice(afterAGap.lastIndexOf(true))
}
