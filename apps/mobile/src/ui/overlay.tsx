import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'

interface Drawn {
  content: ReactNode
  /** The regions that are mounted, the one in front last. */
  regions: string[]
  setRegions(change: (regions: string[]) => string[]): void
}

const OverlayContext = createContext<(content: ReactNode) => void>(() => {})
const DrawnContext = createContext<Drawn>({ content: null, regions: [], setRegions: () => {} })

export function OverlayHost({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<ReactNode>(null)
  const [regions, setRegions] = useState<string[]>([])
  return (
    <View style={{ flex: 1 }}>
      <DrawnContext value={{ content, regions, setRegions }}>
        <OverlayContext value={setContent}>{children}</OverlayContext>
      </DrawnContext>
      {regions.length === 0 && content}
    </View>
  )
}

/** A dialog covers the host, so the one in front draws the overlay in its place. */
export function useOverlayRegion(): { overlay: ReactNode; isCovered: boolean } {
  const { content, regions, setRegions } = use(DrawnContext)
  const id = useId()
  useLayoutEffect(() => {
    setRegions((others) => [...others, id])
    return () => setRegions((all) => all.filter((each) => each !== id))
  }, [id, setRegions])
  const isInFront = regions.at(-1) === id
  return { overlay: isInFront && content, isCovered: !isInFront && regions.includes(id) }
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
