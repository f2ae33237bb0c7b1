import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'

const OverlayContext = createContext<(content: ReactNode) => void>(() => {})

export function OverlayHost({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<ReactNode>(null)
  return (
    <View style={{ flex: 1 }}>
      <OverlayContext value={setContent}>{children}</OverlayContext>
      {content}
    </View>
  )
}

/** Draws over the tab bar and the sidebar too. A `Modal` would take the focus, and with it a hardware scanner's keys. */
export function Overlay({ children }: { children: ReactNode }) {
  const setContent = use(OverlayContext)
  useLayoutEffect(() => {
    setContent(children)
    return () => setContent(null)
  }, [setContent, children])
  return null
}
