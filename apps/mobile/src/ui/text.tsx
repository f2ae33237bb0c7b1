import type { ComponentProps } from 'react'
import { Text as NativeText, StyleSheet, type TextStyle } from 'react-native'
import { slabFont } from '../platform/fonts'
import { useTheme, type ColorName } from './theme'

// The slab's own figures are old-style, which do not line up in a ledger.
const slab: TextStyle = { ...slabFont, fontVariant: ['lining-nums'] }

const variants = StyleSheet.create({
  verdict: { ...slab, fontSize: 44, lineHeight: 50 },
  figure: { ...slab, fontSize: 40, lineHeight: 46 },
  title: { ...slab, fontSize: 28, lineHeight: 34 },
  heading: { ...slab, fontSize: 19, lineHeight: 25 },
  body: { fontSize: 16, lineHeight: 23 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
})

const modifiers = StyleSheet.create({
  strong: { fontWeight: '600' },
  tabular: { fontVariant: ['lining-nums', 'tabular-nums'] },
})

// Type that is already large grows less with the system's text size, so that words still fit on a line.
const growthLimits: Partial<Record<keyof typeof variants, number>> = { verdict: 1.3, figure: 1.3, title: 1.5 }

export interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: keyof typeof variants
  color?: ColorName
  strong?: boolean
  /** Figures of one width, for columns. */
  tabular?: boolean
  align?: 'left' | 'center' | 'right'
}

export function Text({
  variant = 'body',
  color = 'ink',
  strong,
  tabular,
  align,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={growthLimits[variant]}
      {...props}
      style={[
        variants[variant],
        strong && modifiers.strong,
        tabular && modifiers.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  )
}

/** A title (level 1) or a section heading (level 2) that screen readers can jump to. */
export function Heading({ level, ...props }: TextProps & { level: 1 | 2 }) {
  return <Text role="heading" aria-level={level} variant={level === 1 ? 'title' : 'heading'} {...props} />
}
