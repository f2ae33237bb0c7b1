import { Fragment, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Checkbox } from './checkbox'
import { Loading } from './loading'
import { LongList } from './long-list'
import { Row, type RowProps } from './row'
import { TableHead, TableRow, type Column } from './table'
import { Text } from './text'
import { filling, space, touchTarget, useTheme } from './theme'
import { useLayout } from './use-layout'

export interface Selection {
  keys: ReadonlySet<string>
  onChange(keys: Set<string>): void
}

export interface DataListProps<Item> {
  /** Names the list for screen readers. */
  label: string
  items: readonly Item[]
  keyOf(item: Item): string
  /** An item on a phone. */
  row(item: Item): RowProps
  /** Rows that follow each other with the same words here, such as a day, stand under them. */
  headingOf?(item: Item): string
  /** An item on a wide window. Without columns it is a row there too. */
  columns?: Column<NoInfer<Item>>[]
  onPress?(item: Item): void
  empty?: ReactNode
  selection?: Selection
  onEndReached?(): void
  loadingMore?: boolean
  /** Draws every item in place, for a short list on a screen that already scrolls. */
  inline?: boolean
}

/** Rows on a phone, a table on a wide window. Unless `inline`, it fills a `<Screen filled>`. */
export function DataList<Item>(props: DataListProps<Item>) {
  const { label, items, keyOf, row, onPress, empty, selection, onEndReached, loadingMore, inline } = props
  const { colors } = useTheme()
  const columns = useLayout().wide ? props.columns : undefined
  if (items.length === 0) return empty

  function draw(item: Item, index: number): ReactElement {
    const key = keyOf(item)
    // While selecting, the whole row is the checkbox's target.
    const press = selection ? () => toggle(selection, key) : onPress && (() => onPress(item))
    const leading = selection && (
      <Checkbox
        label={`Select ${row(item).title}`}
        value={selection.keys.has(key)}
        onChange={() => toggle(selection, key)}
      />
    )
    if (columns) return <TableRow columns={columns} item={item} leading={leading} onPress={press} />
    const [before, heading] = [items[index - 1], item].map((each) => each && props.headingOf?.(each))
    return (
      <View role="listitem">
        {heading !== before && (
          <Text variant="small" strong style={[styles.heading, { backgroundColor: colors.sunken }]}>
            {heading}
          </Text>
        )}
        <Row leading={leading} onPress={press} {...row(item)} />
      </View>
    )
  }

  const role = columns ? 'rowgroup' : 'list'
  const body = inline ? (
    <View role={role} aria-label={label}>
      {items.map((item, index) => (
        <Fragment key={keyOf(item)}>{draw(item, index)}</Fragment>
      ))}
    </View>
  ) : (
    <LongList
      key={role}
      role={role}
      aria-label={label}
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => draw(item, index)}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}

      contentContainerStyle={{ paddingBottom: space.xl }}
    />
  )

  return (
    <View style={!inline && [filling, { flexShrink: 1 }]}>
      {columns ? (
        <View role="table" aria-label={label} style={!inline && { flex: 1 }}>
          <TableHead columns={columns} leading={selection && <View style={{ width: touchTarget }} />} />
          {body}
        </View>
      ) : (
        body
      )}
      {loadingMore && (
        <View>
          <Loading label="Loading more" />
        </View>
      )}
    </View>
  )
}

function toggle({ keys, onChange }: Selection, key: string): void {
  const next = new Set(keys)
  if (!next.delete(key)) next.add(key)
  onChange(next)
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: space.sm, paddingVertical: space.xs } })
