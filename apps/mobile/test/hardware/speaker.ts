// Stands in for expo-audio.
import { useMemo } from 'react'

export const speaker = {
  /** The names of the sounds played. */
  heard: [] as unknown[],
  reset(): void {
    speaker.heard = []
  },
}

export const setAudioModeAsync = async () => undefined

export function useAudioPlayer(source: unknown) {
  return useMemo(() => ({ seekTo: async () => undefined, play: () => speaker.heard.push(source) }), [source])
}
