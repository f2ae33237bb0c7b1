import { NavigationContext } from '@react-navigation/native'
import { use, useEffect, useEffectEvent, useId, useLayoutEffect, useSyncExternalStore } from 'react'
import { Keyboard, Modal, StyleSheet, View } from 'react-native'
import { ModalLayersContext, type LayerProps } from './modal-layers'

/**
 * A `Modal` for iOS, which freezes when two close at once, and drops one that opens beside another or as that closes.
 * So only the first to open is a real one. Later ones are drawn inside it, where they see its contexts, not their own.
 */
export function SingleModal(props: LayerProps) {
  // iOS presents nothing from a screen that is out of sight, so a dialog there would hide every later one.
  return useIsInSight() && <Layer {...props} />
}

function Layer(props: LayerProps) {
  const id = useId()
  const { subscribe, holder, put, remove } = use(ModalLayersContext)
  const holdsModal = useSyncExternalStore(subscribe, () => id === holder())
  // The field that is being covered lets go of the keyboard, as it would under a real one.
  useLayoutEffect(() => Keyboard.dismiss(), [])
  useLayoutEffect(() => put(id, props), [put, id, props])
  useLayoutEffect(() => () => remove(id), [remove, id])
  if (!holdsModal) return null
  return (
    <Modal {...props}>
      {props.children}
      <LaterLayers />
    </Modal>
  )
}

function LaterLayers() {
  const { subscribe, all } = use(ModalLayersContext)
  const [, ...later] = useSyncExternalStore(subscribe, all)
  return later.map(([id, props]) => <LaterLayer key={id} {...props} />)
}

function LaterLayer({ onShow, children, ...props }: LayerProps) {
  const shown = useEffectEvent(onShow)
  useEffect(() => shown(), [])
  return (
    <View aria-modal aria-label={props['aria-label']} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  )
}

/** Like `useIsFocused`, which throws outside a screen. */
function useIsInSight(): boolean {
  const navigation = use(NavigationContext)
  return useSyncExternalStore(
    (changed) => {
      const stops = [navigation?.addListener('focus', changed), navigation?.addListener('blur', changed)]
      return () => stops.forEach((stop) => stop?.())
    },
    () => navigation?.isFocused() ?? true,
  )
}
