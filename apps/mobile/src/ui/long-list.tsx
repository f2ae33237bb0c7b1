import { FlashList, type FlashListProps } from '@shopify/flash-list'
import { useLayoutEffect, useRef, type ComponentProps } from 'react'
import { View } from 'react-native'

/** Draws only the items that are in view. */
export function LongList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      // Left on, it would hide new items above the top and keep the old place in a new search.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      nestedScrollEnabled
      {...props}
    />
  )
}

/** A browser reports a size late, and FlashList throws if by then the list has lost that item. */
function Cell({ onLayout, ...props }: ComponentProps<typeof View>) {
  const listener = useRef(onLayout)
  useLayoutEffect(() => {
    listener.current = onLayout
    return () => void (listener.current = undefined)
  }, [onLayout])
  return <View {...props} onLayout={(event) => listener.current?.(event)} />
}
