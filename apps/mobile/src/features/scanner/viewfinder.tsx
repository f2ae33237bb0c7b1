import CameraOff from 'lucide-react-native/icons/camera-off'
import Flashlight from 'lucide-react-native/icons/flashlight'
import SwitchCamera from 'lucide-react-native/icons/switch-camera'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { ScannerCamera } from '../../platform/camera'
import { useCameraPermission } from '../../platform/camera-permission'
import { Button } from '../../ui/button'
import { EmptyState } from '../../ui/empty-state'
import { IconButton } from '../../ui/icon-button'
import { Inline } from '../../ui/stack'
import { radius, space, useTheme } from '../../ui/theme'

export function Viewfinder({ active, onCode }: { active: boolean; onCode(code: string): void }) {
  const { colors } = useTheme()
  const { status, request, canOpenSettings, openSettings } = useCameraPermission()
  const [front, setFront] = useState(false)
  const [torch, setTorch] = useState(false)
  const [broken, setBroken] = useState(false)
  useEffect(() => {
    if (status === 'undetermined') void request()
  }, [status, request])

  if (broken || status === 'unavailable') {
    const retry = (): void => void request().then(() => setBroken(false))
    return (
      <EmptyState
        icon={CameraOff}
        title="No camera"
        message="Connect one, or look people up by name."
        action={<Button label="Try again" onPress={retry} />}
      />
    )
  }
  if (status === 'denied' || status === 'undetermined') {
    return (
      <EmptyState
        icon={CameraOff}
        title="Camera access needed"
        message={`Allow the camera ${canOpenSettings ? 'in settings' : 'beside the address bar'}, or look people up by name.`}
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
          onCode={onCode}
          onUnavailable={() => setBroken(true)}
        />
      </View>
      <View style={[styles.guide, { borderColor: colors.brass }]} />
      <Inline gap="xs" style={[styles.controls, { backgroundColor: colors.surface }]}>
        <IconButton
          icon={Flashlight}
          label={torch ? 'Torch off' : 'Torch on'}
          onPress={() => setTorch(!torch)}
        />
        <IconButton icon={SwitchCamera} label="Switch camera" onPress={() => setFront(!front)} />
      </Inline>
    </View>
  )
}

const styles = StyleSheet.create({
  finder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius,
    overflow: 'hidden',
  },
  guide: { width: 220, height: 220, borderWidth: 3, borderRadius: radius },
  controls: { position: 'absolute', right: space.sm, bottom: space.sm, borderRadius: radius },
})
