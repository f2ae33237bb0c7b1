import { Camera } from 'expo-camera'
import { useCallback, useEffect, useState } from 'react'
import { Linking } from 'react-native'
import type { CameraPermission, CameraStatus } from './camera-types'
import { onForeground } from './foreground'

export function useCameraPermission(): CameraPermission {
  const [status, setStatus] = useState<CameraStatus>('checking')

  useEffect(() => {
    const check = () => void Camera.getCameraPermissionsAsync().then((answer) => setStatus(answer.status))
    check()
    return onForeground(check)
  }, [])

  const request = useCallback(
    async () => setStatus((await Camera.requestCameraPermissionsAsync()).status),
    [],
  )

  return { status, request, canOpenSettings: true, openSettings: () => Linking.openSettings() }
}
