import { useCallback, useEffect, useState } from 'react'
import { stopStream } from './camera-stream.web'
import type { CameraPermission, CameraStatus } from './camera-types'

export function useCameraPermission(): CameraPermission {
  const [status, setStatus] = useState<CameraStatus>('checking')

  useEffect(() => {
    const unmounted = new AbortController()
    navigator.permissions.query({ name: 'camera' }).then(
      (permission) => {
        const show = () => setStatus(permission.state === 'prompt' ? 'undetermined' : permission.state)
        show()
        permission.addEventListener('change', show, { signal: unmounted.signal })
      },
      // Firefox before 132 cannot be asked without prompting.
      () => setStatus('undetermined'),
    )
    return () => unmounted.abort()
  }, [])

  const request = useCallback(async () => {
    try {
      stopStream(await navigator.mediaDevices.getUserMedia({ video: true }))
      setStatus('granted')
    } catch (error) {
      setStatus(error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'unavailable')
    }
  }, [])

  return { status, request, canOpenSettings: false, openSettings: request }
}
