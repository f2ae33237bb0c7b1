import { useState } from 'react'
import { sounds, type Feedback, type Signal } from './sounds'

const vibrations = { accepted: [40], duplicate: [60, 80, 60], refused: [400] }

function loadFeedback(): Feedback {
  const load = (signal: Signal): HTMLAudioElement => new Audio(String(sounds[signal]))
  const players = { accepted: load('accepted'), duplicate: load('duplicate'), refused: load('refused') }
  return (signal, { muted }) => {
    // Browsers allow neither sound nor vibration until someone has touched the page.
    if ('vibrate' in navigator && navigator.userActivation.hasBeenActive)
      navigator.vibrate(vibrations[signal])
    if (muted) return
    players[signal].currentTime = 0
    players[signal].play().catch(() => undefined)
  }
}

export const useFeedback = (): Feedback => useState(loadFeedback)[0]
