import CameraOff from 'lucide-react-native/icons/camera-off'
import Flashlight from 'lucide-react-native/icons/flashlight'
import SwitchCamera from 'lucide-react-native/icons/switch-camera'
import { useEffect, useState, type ComponentProps } from 'react'
import { StyleSheet, View } from 'react-native'
import { ScannerCamera } from '../../platform/camera'
import { useCameraPermission } from '../../platform/camera-permission'
import type { ScannerCameraProps } from '../../platform/camera-types'
import { Button } from '../../ui/button'
import { EmptyState } from '../../ui/empty-state'
import { IconButton } from '../../ui/icon-button'
import { filling, radius, space, useTheme } from '../../ui/theme'
import { useLayout } from '../../ui/use-layout'

interface ViewfinderProps extends Pick<ScannerCameraProps, 'active' | 'shutter'> {
  onCode?(code: string): void
  /** Faces the public: the front camera, no controls, and no way into the system's settings. */
  unattended?: boolean
  /** What works without a camera. */
  otherwise: string
}

export function Viewfinder({ active, onCode, shutter, unattended = false, otherwise }: ViewfinderProps) {
  const { colors } = useTheme()
  const { status, request, canOpenSettings, openSettings } = useCameraPermission()
  const [front, setFront] = useState(unattended)
  const [torch, setTorch] = useState(false)
  const [broken, setBroken] = useState(false)
  useEffect(() => {
    if (status === 'undetermined') void request()
  }, [status, request])

  const isRefused = status === 'denied' || status === 'undetermined'
  if (broken || status === 'unavailable' || (isRefused && unattended)) {
    const retry = (): void => void request().then(() => setBroken(false))
    return (
      <NoPicture
        title="No camera"
        message={otherwise}
        action={<Button label="Try again" onPress={retry} />}
      />
    )
  }
  if (isRefused) {
    return (
      <NoPicture
        title="Camera access needed"
        message={`Allow it ${canOpenSettings ? 'in settings' : 'beside the address bar'}. ${otherwise}`}
        action={<Button label="Open settings" onPress={() => void openSettings()} />}
      />
    )
  }
  return (
    <View style={[styles.finder, { backgroundColor: colors.nav }]}>
      <View style={StyleSheet.absoluteFill}>
        <ScannerCamera
          active={active && status === 'granted'}
          facing={front ? 'front' : 'back'}
          torch={torch}
          shutter={shutter}
          onCode={(code) => onCode?.(code)}
          onUnavailable={() => setBroken(true)}
        />
      </View>
      {onCode && <View style={[styles.guide, { borderColor: colors.brass }]} />}
      {!unattended && (
        <View style={[styles.controls, { backgroundColor: colors.surface }]}>
          <IconButton
            icon={Flashlight}
            label={torch ? 'Torch off' : 'Torch on'}
            onPress={() => setTorch(!torch)}
          />
          <IconButton icon={SwitchCamera} label="Switch camera" onPress={() => setFront(!front)} />
        </View>
      )}
    </View>
  )
}

const NoPicture = (props: ComponentProps<typeof EmptyState>) => (
  <View style={styles.centred}>
    <EmptyState icon={useLayout().cramped ? undefined : CameraOff} {...props} />
  </View>
)

const styles = StyleSheet.create({
  finder: {
    ...filling,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius,
    overflow: 'hidden',
  },
  centred: { flexGrow: 1, justifyContent: 'center' },
  guide: { height: '66%', maxHeight: 300, aspectRatio: 1, borderWidth: 3, borderRadius: radius },
  controls: { position: 'absolute', right: space.sm, bottom: space.sm, borderRadius: radius },
})
