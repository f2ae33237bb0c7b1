import accepted from '../../assets/sounds/accepted.wav'
import duplicate from '../../assets/sounds/duplicate.wav'
import refused from '../../assets/sounds/refused.wav'

export const sounds = { accepted, duplicate, refused }

export type Signal = keyof typeof sounds

/** Muting silences the sound and keeps the vibration. */
export type Feedback = (signal: Signal, options: { muted: boolean }) => void
