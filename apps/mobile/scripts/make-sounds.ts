// Writes the three verdict sounds to assets/sounds. They differ in rhythm as well as pitch, to carry over music.
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'

type Note = [hertz: number, milliseconds: number]

const RATE = 16_000
const FADE_SAMPLES = 100
const REST = 0

const tunes: Record<string, Note[]> = {
  accepted: [
    [1047, 70],
    [1568, 130],
  ],
  duplicate: [
    [740, 90],
    [REST, 70],
    [740, 90],
  ],
  refused: [
    [330, 180],
    [247, 320],
  ],
}

function samples([hertz, milliseconds]: Note): number[] {
  const length = (RATE * milliseconds) / 1000
  return Array.from({ length }, (_, index) => {
    const phase = (2 * Math.PI * hertz * index) / RATE
    const fade = Math.min(1, index / FADE_SAMPLES, (length - index) / FADE_SAMPLES)
    // The overtone keeps low notes audible on a phone's speaker.
    return 28_000 * fade * (Math.sin(phase) + Math.sin(3 * phase) / 3)
  })
}

function wav(sound: Int16Array): Buffer {
  const text = (value: string) => Buffer.from(value)
  const words = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer)
  const halves = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer)
  // Uncompressed, one channel, 16 bits.
  const format = [text('fmt '), words(16), halves(1, 1), words(RATE, RATE * 2), halves(2, 16)]
  const data = [text('data'), words(sound.byteLength), Buffer.from(sound.buffer)]
  return Buffer.concat([text('RIFF'), words(36 + sound.byteLength), text('WAVE'), ...format, ...data])
}

for (const [name, notes] of Object.entries(tunes)) {
  writeFileSync(
    join(import.meta.dirname, `../assets/sounds/${name}.wav`),
    wav(Int16Array.from(notes.flatMap(samples))),
  )
}
