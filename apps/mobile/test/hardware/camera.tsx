// Stands in for expo-camera.
import { useEffect } from 'react'
import { View } from 'react-native'

type Permission = 'undetermined' | 'granted' | 'denied'
interface Props {
  onBarcodeScanned?(result: { type: string; data: string }): void
}

const views = new Set<Props>()

export const camera = {
  permission: 'granted' as Permission,
  /** What the user will say to the system's prompt. */
  answer: 'granted' as Permission,
  isRunning: () => views.size > 0,
  /** Holds a code up for one frame. */
  show: (data: string) => [...views].forEach((view) => view.onBarcodeScanned?.({ type: 'qr', data })),
  reset(): void {
    camera.permission = camera.answer = 'granted'
  },
}

export const Camera = {
  getCameraPermissionsAsync: async () => ({ status: camera.permission }),
  async requestCameraPermissionsAsync() {
    if (camera.permission === 'undetermined') camera.permission = camera.answer
    return { status: camera.permission }
  },
}

export function CameraView(props: Props) {
  useEffect(() => {
    if (camera.permission === 'granted') views.add(props)
    return () => void views.delete(props)
  })
  return <View testID="camera" {...props} />
}
