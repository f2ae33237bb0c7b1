import { createContext, use, useCallback, useEffect, useId, useState, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Text } from './text'
import { radius, space, useTheme } from './theme'

type ShowToast = (message: string, tone?: 'neutral' | 'bad') => void

interface Toast {
  message: string
  tone: 'neutral' | 'bad'
}

interface Shown {
  toast: Toast | null
  /** The regions that are mounted, the one in front last. */
  regions: string[]
  setRegions(change: (regions: string[]) => string[]): void
}

const shownForMs = { neutral: 3500, bad: 7000 }
const tabBarClearance = 76

const ToastContext = createContext<ShowToast>(() => {})
const WithdrawContext = createContext<(message: string) => void>(() => {})
const ShownContext = createContext<Shown>({ toast: null, regions: [], setRegions: () => {} })

/** Says briefly that something was done, or was not. */
export function useToast(): ShowToast {
  return use(ToastContext)
}

/** Takes a toast away early, when what it says no longer holds. */
export function useWithdrawToast(): (message: string) => void {
  return use(WithdrawContext)
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [regions, setRegions] = useState<string[]>([])
  const [toast, setToast] = useState<Toast | null>(null)
  const show = useCallback<ShowToast>((message, tone = 'neutral') => setToast({ message, tone }), [])
  const withdraw = useCallback(
    (message: string) => setToast((shown) => (shown?.message === message ? null : shown)),
    [],
  )

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(() => setToast(null), shownForMs[toast.tone])
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <ToastContext value={show}>
      <WithdrawContext value={withdraw}>
        <ShownContext value={{ toast, regions, setRegions }}>
          <ToastRegion />
          {children}
        </ShownContext>
      </WithdrawContext>
    </ToastContext>
  )
}

/** A dialog covers the app's own region, so it brings another. Only the one in front shows the toast. */
export function ToastRegion() {
  const { colors } = useTheme()
  const { bottom } = useSafeAreaInsets()
  const { toast, regions, setRegions } = use(ShownContext)
  const id = useId()

  useEffect(() => {
    setRegions((others) => [...others, id])
    return () => setRegions((all) => all.filter((each) => each !== id))
  }, [id, setRegions])

  return (
    <View role="status" style={[styles.region, { bottom: bottom + tabBarClearance }]}>
      {toast && regions.at(-1) === id && (
        <View style={[styles.toast, { backgroundColor: colors[toast.tone === 'bad' ? 'bad' : 'primary'] }]}>
          <Text color="onPrimary">{toast.message}</Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    zIndex: 1,
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 520,
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius,
  },
})
