import { sounds, type Feedback } from './sounds'

const vibrations = { accepted: [40], duplicate: [60, 80, 60], refused: [400] }

const play: Feedback = (signal, { muted }) => {
  // Browsers allow neither sound nor vibration until someone has touched the page.
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate(vibrations[signal])
  if (!muted) new Audio(String(sounds[signal])).play().catch(() => undefined)
}

export function useFeedback(): Feedback {
  return play
}
