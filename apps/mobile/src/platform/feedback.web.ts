import { useCallback, useEffect, useRef } from 'react'
import type { Feedback } from './sounds'
import { openSpeaker, type Speaker } from './speaker.web'

const vibrations = { accepted: [40], duplicate: [60, 80, 60], refused: [400] }

export function useFeedback(): Feedback {
  const speaker = useRef<Speaker>(null)
  useEffect(() => {
    speaker.current = openSpeaker()
    return speaker.current.close
  }, [])

  return useCallback((signal, { muted }) => {
    // Browsers allow no vibration until someone has touched the page.
    if ('vibrate' in navigator && navigator.userActivation.hasBeenActive)
      navigator.vibrate(vibrations[signal])
    if (!muted) speaker.current?.play(signal)
  }, [])
}
