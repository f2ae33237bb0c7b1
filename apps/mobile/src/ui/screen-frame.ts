import { createContext } from 'react'

/** What the navigator has put around a screen. */
export interface ScreenFrame {
  onBack?: () => void
  /** The tab bar already keeps the screen clear of the home bar. */
  aboveTabBar?: boolean
}

export const ScreenFrameContext = createContext<ScreenFrame>({})
