import { NavigationContext } from '@react-navigation/native'
import { use, useEffect, useEffectEvent, useId, useLayoutEffect, useSyncExternalStore } from 'react'
import { Keyboard, Modal, StyleSheet, View, type ModalProps } from 'react-native'

type SingleModalProps = Omit<ModalProps, 'onShow'> & { onShow(): void }

/** A `Modal` that was unmounted never reports its dismissal. Without an animation, that takes a frame or two. */
const DISMISSAL_MS = 100

/** What is open, the one in front last. */
let layers: ReadonlyMap<string, SingleModalProps> = new Map()
let dismissing = false
const listeners = new Set<() => void>()

function subscribe(listener: () => void) {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

const notify = () => listeners.forEach((listener) => listener())
const holder = () => (dismissing ? undefined : [...layers.keys()][0])

function put(id: string, props: SingleModalProps) {
  layers = new Map(layers).set(id, props)
  notify()
}

function remove(id: string) {
  if (id === holder()) {
    dismissing = true
    setTimeout(() => {
      dismissing = false
      notify()
    }, DISMISSAL_MS)
  }
  layers = new Map([...layers].filter(([other]) => other !== id))
  notify()
}

/**
 * A `Modal` for iOS, which freezes when two close at once, and drops one that opens beside another or as that closes.
 * So only the first to open is a real one. Later ones are drawn inside it, where they see its contexts, not their own.
 */
export function SingleModal(props: SingleModalProps) {
  // iOS presents nothing from a screen that is out of sight, so a dialog there would hide every later one.
  return useIsInSight() && <Layer {...props} />
}

function Layer(props: SingleModalProps) {
  const id = useId()
  const holdsModal = useSyncExternalStore(subscribe, () => id === holder())
  // The field that is being covered lets go of the keyboard, as it would under a real one.
  useLayoutEffect(() => Keyboard.dismiss(), [])
  useLayoutEffect(() => put(id, props), [id, props])
  useLayoutEffect(() => () => remove(id), [id])
  if (!holdsModal) return null
  return (
    <Modal {...props}>
      {props.children}
      <LaterLayers />
    </Modal>
  )
}

function LaterLayers() {
  const [, ...later] = useSyncExternalStore(subscribe, () => layers)
  return later.map(([id, props]) => <LaterLayer key={id} {...props} />)
}

function LaterLayer({ onShow, children, ...props }: SingleModalProps) {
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
