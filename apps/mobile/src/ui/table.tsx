import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { Tappable } from './tappable'
import { Text } from './text'
import { space, touchTarget, useTheme } from './theme'

export interface Column<Item> {
  title: string
  cell(item: Item): ReactNode
  /** A fixed width in points. Columns without one share the rest by `flex`. */
  width?: number
  flex?: number
  /** Right-aligned, for figures. */
  numeric?: boolean
}

function cellStyle<Item>({ width, flex = 1, numeric }: Column<Item>): ViewStyle[] {
  return [styles.cell, width ? { width } : { flex }, { justifyContent: numeric ? 'flex-end' : 'flex-start' }]
}

interface LineProps<Item> {
  columns: Column<Item>[]
  /** The content of a narrow first cell. */
  leading?: ReactNode
}

export function TableHead<Item>({ columns, leading }: LineProps<Item>) {
  const { colors } = useTheme()
  return (
    <View
      role="row"
      style={[styles.line, styles.head, { backgroundColor: colors.sunken, borderColor: colors.ink }]}
    >
      {leading ? <View role="columnheader">{leading}</View> : null}
      {columns.map((column) => (
        <View key={column.title} role="columnheader" style={cellStyle(column)}>
          <Text variant="small" strong>
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  )
}

export function TableRow<Item>({
  columns,
  leading,
  item,
  onPress,
}: LineProps<Item> & { item: Item; onPress?(): void }) {
  const { colors } = useTheme()
  const style = [styles.line, { backgroundColor: colors.surface, borderColor: colors.rule }]
  const cells = (
    <>
      {leading ? <View role="cell">{leading}</View> : null}
      {columns.map((column) => {
        const content = column.cell(item)
        return (
          <View key={column.title} role="cell" style={cellStyle(column)}>
            {typeof content === 'object' ? (
              content
            ) : (
              <Text variant="small" tabular numberOfLines={2}>
                {content}
              </Text>
            )}
          </View>
        )
      })}
    </>
  )
  return onPress ? (
    <Tappable role="row" onPress={onPress} style={style}>
      {cells}
    </Tappable>
  ) : (
    <View role="row" style={style}>
      {cells}
    </View>
  )
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget,
    borderBottomWidth: 1,
    outlineOffset: -2,
  },
  head: { minHeight: 36 },
  cell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
})
