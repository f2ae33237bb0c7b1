import { resetAppState } from './hardware/app-state'
import { camera } from './hardware/camera'
import { disk } from './hardware/disk'
import { display } from './hardware/display'
import { keychain } from './hardware/keychain'
import { motor } from './hardware/motor'
import { network } from './hardware/network'
import { sheets } from './hardware/sheets'
import { speaker } from './hardware/speaker'
import { sqlite } from './hardware/sqlite'

// The date picker's own JavaScript runs. Only Android's dialogs are stood in for.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  __esModule: true,
  default: { open: jest.fn() },
}))
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  __esModule: true,
  default: { open: jest.fn() },
}))
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}))
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}))

const { nodeNetworking } = globalThis as unknown as { nodeNetworking: { fetch: typeof fetch } }

Object.assign(globalThis, nodeNetworking, {
  fetch: (...request: Parameters<typeof fetch>) =>
    network.connected
      ? nodeNetworking.fetch(...request)
      : Promise.reject(new TypeError('Network request failed')),
})

// Every test gets a new phone.
beforeEach(() => {
  resetAppState()
  for (const part of [sqlite, disk, camera, display, keychain, motor, network, sheets, speaker]) part.reset()
})

afterAll(() => {
  sqlite.reset()
  disk.remove()
})
