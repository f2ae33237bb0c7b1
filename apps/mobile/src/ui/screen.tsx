import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { use, type ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { DoubleRule } from './double-rule'
import { IconButton } from './icon-button'
import { ScreenFrameContext } from './screen-frame'
import { Inline } from './stack'
import { Heading, Text } from './text'
import { space, touchTarget, useTheme } from './theme'
import { useLayout } from './use-layout'

const maxWidths = { narrow: 640, full: 1200 }

interface ScreenProps {
  title: string
  subtitle?: string
  /** Buttons beside the title. They drop below it when there is no room. */
  actions?: ReactNode
  /** For controls above a child, such as a DataList, that takes the rest of the screen. */
  filled?: boolean
  /** `narrow` suits forms and text. */
  width?: keyof typeof maxWidths
  /** Stays in view below the content. */
  footer?: ReactNode
  /** Drawn in place of the title's words, which it must hold as a heading. */
  masthead?: ReactNode
  /** Reports the part of the screen that scrolls, for content that fits itself to it. */
  onRoomLayout?: ViewProps['onLayout']
  children: ReactNode
}

export function Screen(props: ScreenProps) {
  const { title, subtitle, masthead, actions, filled, width = 'full', footer, onRoomLayout, children } = props
  const { colors } = useTheme()
  const { wide, gutter } = useLayout()
  const { onBack, aboveTabBar } = use(ScreenFrameContext)
  const insets = useSafeAreaInsets()
  const column = [styles.column, { maxWidth: maxWidths[width], paddingHorizontal: gutter }]
  const safeArea = {
    paddingTop: insets.top + (wide ? space.xl : space.sm),
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
    paddingLeft: wide ? 0 : insets.left,
    paddingRight: insets.right,
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.page }]}>
      <View role="main" style={[styles.fill, safeArea]}>
        <View style={column}>
          <Inline wrap justify="space-between" style={styles.header}>
            <Inline gap="xs" style={styles.title}>
              {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} style={styles.back} />}
              <View style={masthead ? styles.fill : styles.shrink}>
                {masthead ?? (
                  <Heading level={1} numberOfLines={2}>
                    {title}
                  </Heading>
                )}
                {subtitle ? (
                  <Text variant="small" color="muted" numberOfLines={2}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
            </Inline>
            {actions ? (
              <Inline wrap style={styles.shrink}>
                {actions}
              </Inline>
            ) : null}
          </Inline>
          <DoubleRule />
        </View>
        <ScrollView
          onLayout={onRoomLayout}
          tabIndex={filled ? undefined : 0}
          alwaysBounceVertical={!filled}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content, filled && styles.filled]}
        >
          {children}
        </ScrollView>
        {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  column: { width: '100%', alignSelf: 'center' },
  header: { alignContent: 'center', minHeight: touchTarget + space.sm, paddingBottom: space.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
  back: { marginLeft: -space.md },
  content: { flexGrow: 1, gap: space.xl, paddingTop: space.lg, paddingBottom: space.xxl },
  filled: { gap: space.md, paddingBottom: 0 },
  footer: { paddingVertical: space.md },
})
