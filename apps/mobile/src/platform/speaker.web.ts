import { onForeground } from './foreground'
import { sounds, type Signal } from './sounds'
import { onUserGesture } from './user-gesture.web'

/** A sound that had to wait longer than this would be taken for the next person's. */
const STALE_AFTER_MILLISECONDS = 2000

export interface Speaker {
  play(signal: Signal): void
  close(): void
}

/**
 * Safari plays an audio element only from a tap, and a scan is none. An audio context needs one tap to start,
 * and may need another after a call or a locked screen.
 */
export function openSpeaker(): Speaker {
  const context = new AudioContext()
  const decoded = new Map<Signal, AudioBuffer>()

  async function load(signal: Signal): Promise<AudioBuffer> {
    const buffer =
      decoded.get(signal) ??
      (await context.decodeAudioData(await (await fetch(String(sounds[signal]))).arrayBuffer()))
    decoded.set(signal, buffer)
    return buffer
  }

  async function play(signal: Signal): Promise<void> {
    const askedAt = performance.now()
    const [buffer] = await Promise.all([load(signal), context.resume()])
    if (performance.now() - askedAt > STALE_AFTER_MILLISECONDS) return
    const source = new AudioBufferSourceNode(context, { buffer })
    source.connect(context.destination)
    source.start()
  }

  // The verdict is on the screen, so a sound that fails loses nothing, and the next one tries again.
  const ignore = (): void => undefined
  function wake(): void {
    if (context.state !== 'running') context.resume().catch(ignore)
  }
  const stops = [onUserGesture(wake), onForeground(wake)]
  for (const signal of Object.keys(sounds) as Signal[]) load(signal).catch(ignore)

  return {
    play: (signal) => void play(signal).catch(ignore),
    close() {
      stops.forEach((stop) => stop())
      context.close().catch(ignore)
    },
  }
}
