import type { Ref } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

export interface Shutter {
  /** The address of a temporary picture, for `toPortrait`. */
  takePicture(): Promise<string | undefined>
}

export interface ScannerCameraProps {
  /** While false the camera is off and nothing is reported. */
  active: boolean
  facing: 'front' | 'back'
  torch: boolean
  shutter?: Ref<Shutter>
  /** Called for every sighting, so again and again while a code is held up. */
  onCode(text: string): void
  /** The camera is missing, was unplugged, or is in use by another program. */
  onUnavailable?(): void
  /** The view fills its parent unless told otherwise. */
  style?: StyleProp<ViewStyle>
}

export type CameraStatus = 'checking' | 'undetermined' | 'granted' | 'denied' | 'unavailable'

export interface CameraPermission {
  status: CameraStatus
  request(): Promise<void>
  /** No page may open a browser's settings. There `openSettings` asks again, and the screen should say where to look. */
  canOpenSettings: boolean
  openSettings(): Promise<void>
}
