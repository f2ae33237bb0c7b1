import { useEffect } from 'react'
import type { Feedback } from './sounds'
import { openSpeaker, type Speaker } from './speaker.web'

const vibrations = { accepted: [40], duplicate: [60, 80, 60], refused: [400] }

let speaker: Speaker | undefined

const giveFeedback: Feedback = (signal, { muted }) => {
  // Browsers allow no vibration until someone has touched the page.
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate(vibrations[signal])
  if (!muted) speaker?.play(signal)
}

export function useFeedback(): Feedback {
  useEffect(() => {
    speaker ??= openSpeaker()
  }, [])
  return giveFeedback
}
