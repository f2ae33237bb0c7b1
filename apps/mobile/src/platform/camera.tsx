import { CameraView, type BarcodeSettings } from 'expo-camera'
import { useImperativeHandle, useRef, type ReactElement } from 'react'
import { Platform, StyleSheet } from 'react-native'
import type { ScannerCameraProps } from './camera-types'

export { useCameraPermission } from './camera-permission'

const barcodes: BarcodeSettings = {
  barcodeTypes: ['qr', 'code128', 'code39', 'code93', 'codabar', 'ean13', 'ean8', 'upc_a', 'upc_e', 'itf14'],
}

// Recent iPhones cannot focus under about 17 cm. iOS magnifies by (largest zoom ^ this), about 1.4 to 1.9
// times, so that a pass fills the guide from 25 cm.
const IPHONE_ZOOM = 0.12

export function ScannerCamera(props: ScannerCameraProps): ReactElement | null {
  const { active, facing, torch, shutter, onCode, onUnavailable, style = StyleSheet.absoluteFill } = props
  const view = useRef<CameraView>(null)
  useImperativeHandle(
    shutter,
    () => ({
      takePicture: async () => (await view.current?.takePictureAsync())?.uri,
    }),
    [],
  )
  // CameraView's own `active` works on iOS only. Unmounting frees the camera on both systems.
  if (!active) return null
  return (
    <CameraView
      ref={view}
      style={style}
      facing={facing}
      enableTorch={torch}
      zoom={Platform.OS === 'ios' && facing === 'back' ? IPHONE_ZOOM : 0}
      barcodeScannerSettings={barcodes}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={onUnavailable}
    />
  )
}
