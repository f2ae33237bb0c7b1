import { useEffect, useEffectEvent } from 'react'
import { BackHandler, StyleSheet, View, type ModalProps } from 'react-native'

/**
 * Stands in for a `Modal` without a text field, and covers its parent. On Android a real one is a window of its own,
 * which takes a hardware scanner's keys away from the view that listens for them.
 */
export function ListeningModal({ onRequestClose, children, ...props }: ModalProps) {
  const close = useEffectEvent(() => (onRequestClose as (() => void) | undefined)?.())
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => (close(), true))
    return () => subscription.remove()
  }, [])
  return (
    <View aria-modal aria-label={props['aria-label']} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  )
}
