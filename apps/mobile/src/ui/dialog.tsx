import X from 'lucide-react-native/icons/x'
import { createContext, use, useEffect, useState, type ReactNode, type RefObject } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppModal } from '../platform/app-modal'
import { useFocusReturn } from '../platform/keyboard-focus'
import { ListeningModal } from '../platform/listening-modal'
import { IconButton } from './icon-button'
import { useOverlayRegion } from './overlay'
import { Inline } from './stack'
import { Heading } from './text'
import { radius, space, useTheme } from './theme'
import { ToastRegion } from './toast'

interface DialogProps {
  title: string
  onClose(): void
  /** Buttons along the bottom, the main one last. */
  actions?: ReactNode
  /** Turn off when a child list scrolls by itself. The dialog then keeps one height as the list changes. */
  scroll?: boolean
  /** A field to start in. With `autoFocus`, a dialog underneath would take the focus back. */
  firstField?: RefObject<{ focus(): void } | null>
  children: ReactNode
}

type MayClose = () => Promise<boolean>

const ObjectionsContext = createContext<Set<MayClose> | null>(null)

/** Dialogs under this leave a hardware scanner's keys with the screen. Render them beside it, to cover it. */
export const KeepingKeyboard = createContext(false)

/** Lets the content of a dialog have its say before the user closes it. Does nothing outside a dialog. */
export function useBeforeDialogCloses(mayClose: MayClose | null): void {
  const objections = use(ObjectionsContext)
  useEffect(() => {
    if (!mayClose) return
    objections?.add(mayClose)
    return () => void objections?.delete(mayClose)
  }, [objections, mayClose])
}

/** Open for as long as it is rendered. Escape and Android's Back close it. */
export function Dialog({ title, onClose, actions, scroll = true, firstField, children }: DialogProps) {
  const { colors } = useTheme()
  const { top, bottom } = useSafeAreaInsets()
  const [objections] = useState(() => new Set<MayClose>())
  const [shown, setShown] = useState(false)
  useEffect(() => {
    if (shown) firstField?.current?.focus()
  }, [shown, firstField])
  useFocusReturn()
  const { overlay, isCovered } = useOverlayRegion()

  async function close() {
    for (const mayClose of [...objections]) if (!(await mayClose())) return
    onClose()
  }

  const Frame = use(KeepingKeyboard) ? ListeningModal : AppModal
  const body = <ObjectionsContext value={objections}>{children}</ObjectionsContext>
  return (
    <Frame
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      aria-hidden={isCovered}
      onShow={() => setShown(true)}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.room, { marginTop: top, marginBottom: bottom }]}>
          <View
            style={[
              styles.dialog,
              !scroll && styles.tall,
              { backgroundColor: colors.surface, borderColor: colors.rule },
            ]}
          >
            <Inline style={styles.header}>
              <Heading level={2} style={styles.fill}>
                {title}
              </Heading>
              <IconButton icon={X} label="Close" onPress={close} />
            </Inline>
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                {body}
              </ScrollView>
            ) : (
              <View style={[styles.body, styles.fill]}>{body}</View>
            )}
            {actions ? (
              <Inline wrap justify="flex-end" style={styles.actions}>
                {actions}
              </Inline>
            ) : null}
          </View>
        </View>
      </KeyboardAvoidingView>
      <ToastRegion />
      {overlay}
    </Frame>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: 'rgba(5, 10, 20, 0.6)' },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: radius,
    boxShadow: '0 12px 32px rgba(5, 10, 20, 0.35)',
  },
  tall: { height: 600 },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  actions: { padding: space.lg, paddingTop: space.xs },
})
