import { useEffect } from 'react'
import { BackHandler } from 'react-native'

/** Keeps Android's Back button from closing the app. */
export function useBackButtonOff(): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true)
    return () => subscription.remove()
  }, [])
}
