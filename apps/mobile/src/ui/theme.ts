import { createContext, use } from 'react'

const light = {
  page: '#FAF7EF',
  surface: '#FFFFFF',
  sunken: '#F0EBDD',
  ink: '#14264A',
  muted: '#55607A',
  rule: '#DDD6C3',
  outline: '#7C8499',
  primary: '#14264A',
  onPrimary: '#FAF7EF',
  accent: '#24509E',
  nav: '#14264A',
  onNav: '#F3EEDF',
  navRaised: '#24396A',
  brass: '#D9B96A',
  good: '#17653A',
  goodWash: '#E0F0E2',
  warn: '#7A4B00',
  warnWash: '#FBEBC6',
  bad: '#A51D24',
  badWash: '#FBE3E0',
}

export type Colors = typeof light
export type ColorName = keyof Colors

const dark: Colors = {
  page: '#0D1626',
  surface: '#152238',
  sunken: '#1D2D49',
  ink: '#F3EEDF',
  muted: '#A9B4CA',
  rule: '#2A3B5A',
  outline: '#7686A6',
  primary: '#F3EEDF',
  onPrimary: '#14264A',
  accent: '#9DBEF7',
  nav: '#09101D',
  onNav: '#F3EEDF',
  navRaised: '#1D2D49',
  brass: '#D9B96A',
  good: '#86D9A3',
  goodWash: '#143524',
  warn: '#F5C563',
  warnWash: '#3B2C0B',
  bad: '#FFA39C',
  badWash: '#451A1C',
}

export interface Theme {
  scheme: 'light' | 'dark'
  colors: Colors
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: light },
  dark: { scheme: 'dark', colors: dark },
}

/** Only the app's root listens to the system: a listener in every piece of text is slow, and can miss a change. */
export const ThemeContext = createContext(themes.light)

export const useTheme = (): Theme => use(ThemeContext)

/** What a colour says. Each tone is a text colour on its own wash. */
export const tones = {
  neutral: { ink: 'ink', wash: 'sunken' },
  good: { ink: 'good', wash: 'goodWash' },
  warn: { ink: 'warn', wash: 'warnWash' },
  bad: { ink: 'bad', wash: 'badWash' },
} as const satisfies Record<string, { ink: ColorName; wash: ColorName }>

export type Tone = keyof typeof tones

/** Verdicts look the same in both themes. */
export const verdictColors = {
  accepted: { background: '#0B7A3E', text: '#FFFFFF' },
  duplicate: { background: '#FFB81F', text: '#1A1400' },
  refused: { background: '#C01820', text: '#FFFFFF' },
} as const

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const
export const radius = 4
export const touchTarget = 44

/** For a list or a camera: takes the room that a screen has left, and makes it scroll when that is too little. */
export const filling = { flexGrow: 1, height: 180 } as const
