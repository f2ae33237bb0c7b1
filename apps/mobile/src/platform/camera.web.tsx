import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { openStream, readCodes, setTorch, stopStream, takePicture } from './camera-stream.web'
import type { ScannerCameraProps } from './camera-types'

export { useCameraPermission } from './camera-permission'

export function ScannerCamera(props: ScannerCameraProps): ReactElement | null {
  return props.active ? <RunningCamera key={props.facing} {...props} /> : null
}

function RunningCamera(props: ScannerCameraProps): ReactElement {
  const { facing, torch, shutter, onCode, onUnavailable, style = StyleSheet.absoluteFill } = props
  const videoRef = useRef<HTMLVideoElement>(null)
  const [stream, setStream] = useState<MediaStream>()
  const reportCode = useEffectEvent(onCode)
  const reportUnavailable = useEffectEvent(() => onUnavailable?.())
  useImperativeHandle(
    shutter,
    () => ({
      takePicture: async () => (videoRef.current ? takePicture(videoRef.current) : undefined),
    }),
    [],
  )

  useEffect(() => {
    const unmounted = new AbortController()
    const { signal } = unmounted

    async function run(): Promise<void> {
      const opened = await openStream(facing)
      const video = videoRef.current
      if (signal.aborted || !video) return stopStream(opened)
      signal.addEventListener('abort', () => stopStream(opened))
      opened.getVideoTracks()[0]?.addEventListener('ended', () => reportUnavailable(), { signal })
      video.srcObject = opened
      setStream(opened)
      await readCodes(video, (text) => reportCode(text), signal)
    }

    run().catch(() => signal.aborted || reportUnavailable())
    return () => unmounted.abort()
  }, [facing])

  useEffect(() => {
    if (stream) setTorch(stream, torch)
  }, [stream, torch])

  // People aim at a camera that faces them as they would at a mirror. Webcams name no direction.
  const mirrored = stream?.getVideoTracks()[0]?.getSettings().facingMode !== 'environment'
  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        aria-hidden
        style={{ width: '100%', height: '100%', objectFit: 'cover', scale: mirrored ? '-1 1' : 'none' }}
      />
    </View>
  )
}
