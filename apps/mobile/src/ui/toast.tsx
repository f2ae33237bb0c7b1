import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Text } from './text'
import { radius, space, useTheme } from './theme'

type ShowToast = (message: string, tone?: 'neutral' | 'bad') => void

const shownForMs = { neutral: 3500, bad: 7000 }
const tabBarClearance = 76

const ToastContext = createContext<ShowToast>(() => {})

/** Says briefly that something was done, or was not. */
export function useToast(): ShowToast {
  return use(ToastContext)
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const { colors } = useTheme()
  const { bottom } = useSafeAreaInsets()
  const [toast, setToast] = useState<{ message: string; tone: 'neutral' | 'bad' } | null>(null)
  const show = useCallback<ShowToast>((message, tone = 'neutral') => setToast({ message, tone }), [])

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(() => setToast(null), shownForMs[toast.tone])
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <ToastContext value={show}>
      {children}
      <View role="status" style={[styles.region, { bottom: bottom + tabBarClearance }]}>
        {toast && (
          <View style={[styles.toast, { backgroundColor: colors[toast.tone === 'bad' ? 'bad' : 'primary'] }]}>
            <Text color="onPrimary">{toast.message}</Text>
          </View>
        )}
      </View>
    </ToastContext>
  )
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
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
