import { createVerdictQueue } from './verdict-queue'

const verdict = (signal, name, more = {}) => ({
  signal,
  headline: name ?? 'Refused',
  line: signal,
  notes: [],
  person: name ? { id: name } : null,
  ...more,
})

/** Each headline that had the screen, with the milliseconds at which it came. */
function timeline(...verdicts) {
  const queue = createVerdictQueue()
  const start = Date.now()
  const seen = []
  queue.screen.subscribe(() => seen.push([Date.now() - start, queue.screen.get().shown?.headline]))
  verdicts.forEach(queue.add)
  jest.runAllTimers()
  return seen.map((each) => each.join(' ').trim())
}

beforeEach(() => void jest.useFakeTimers())
afterEach(() => void jest.useRealTimers())

test('a welcome gives way to the next person at once', () => {
  expect(timeline(verdict('accepted', 'Mia'), verdict('refused', 'Ben'))).toEqual(['0 Mia', '0 Ben', '2000'])
})

test('a refusal is read before anything replaces it', () => {
  const shown = timeline(verdict('refused', 'Ben'), verdict('refused', 'Ada'), verdict('accepted', 'Mia'))
  expect(shown).toEqual(['0 Ben', '1500 Ada', '3000 Mia', '5000'])
})

test('junk does not cut a welcome short, and builds up no backlog', () => {
  const junk = Array(20).fill(verdict('refused', null))
  expect(timeline(verdict('accepted', 'Mia'), ...junk)).toEqual(['0 Mia', '1500 Refused', '3500'])
})

test('a clock-out stays long enough for its button to be pressed', () => {
  expect(timeline(verdict('accepted', 'Sam', { clockOutId: 'scan' }))).toEqual(['0 Sam', '8000'])
})
