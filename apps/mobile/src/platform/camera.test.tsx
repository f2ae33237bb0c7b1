import { act, render, renderHook } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { moveApp } from '../../test/hardware/app-state'
import { camera } from '../../test/hardware/camera'
import { ScannerCamera, useCameraPermission } from './camera'

test('nothing is scanned while the scanner is out of view, and scanning resumes on return', async () => {
  const seen = []
  const scanner = (active) => (
    <ScannerCamera active={active} facing="back" torch={false} onCode={(code) => seen.push(code)} />
  )
  const view = await render(scanner(true))
  camera.show('before')
  await view.rerender(scanner(false))
  camera.show('away')
  await view.rerender(scanner(true))
  camera.show('after')
  expect(seen).toEqual(['before', 'after'])
})

test('camera access allowed in the system’s settings counts on return to the app', async () => {
  Object.assign(camera, { permission: 'undetermined', answer: 'denied' })
  const { result } = await renderHook(useCameraPermission)
  await act(() => result.current.request())
  expect(result.current.status).toBe('denied')

  camera.permission = 'granted'
  await act(async () => moveApp('active'))
  expect(result.current.status).toBe('granted')
})

test('an iPhone’s back camera is zoomed in, so that a pass is held far enough away to be in focus', async () => {
  const view = await render(<ScannerCamera active facing="back" torch={false} onCode={() => {}} />)
  expect(view.getByTestId('camera').props.zoom > 0).toBe(Platform.OS === 'ios')
  await view.rerender(<ScannerCamera active facing="front" torch={false} onCode={() => {}} />)
  expect(view.getByTestId('camera').props.zoom).toBe(0)
})
