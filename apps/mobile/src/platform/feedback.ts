import { setAudioModeAsync, useAudioPlayer } from 'expo-audio'
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics'
import { useCallback, useEffect } from 'react'
import { sounds, type Feedback } from './sounds'

const vibrations = {
  accepted: NotificationFeedbackType.Success,
  duplicate: NotificationFeedbackType.Warning,
  refused: NotificationFeedbackType.Error,
}

/** Loads the three verdict sounds and returns the way to play one. */
export function useFeedback(): Feedback {
  const accepted = useAudioPlayer(sounds.accepted)
  const duplicate = useAudioPlayer(sounds.duplicate)
  const refused = useAudioPlayer(sounds.refused)

  useEffect(() => {
    // The desk phone often plays the gym's music too.
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' })
  }, [])

  return useCallback(
    (signal, { muted }) => {
      const player = { accepted, duplicate, refused }[signal]
      // The verdict is on the screen, so a device without a motor or a speaker loses nothing.
      void Promise.allSettled([
        notificationAsync(vibrations[signal]),
        muted || player.seekTo(0).then(() => player.play()),
      ])
    },
    [accepted, duplicate, refused],
  )
}
