import type { Device } from '@gym/client/device'
import type { KeptPass } from '@gym/client/kept-pass'

// A phone has one copy of the app, which can always open its device, so it keeps no pass apart.

/** Keeps a member's pass where every tab can read it, until the returned function is called. */
export const keepPass = (_device: Device): (() => void) | undefined => undefined

/** The pass that the tab with the device keeps. Undefined until that is known. */
export const useKeptPass = (): KeptPass | null | undefined => null

/** The app has something to show, so the picture of the pass that the page started with can go. */
export const replacePicture = (): (() => void) | undefined => undefined

/** Covers the page with a picture of the pass that is about to go, until what follows it has been drawn. */
export const leavePicture = (): void => {}
