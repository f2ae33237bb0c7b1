import type { changeEmail, deleteAccount } from '@gym/domain/api/account'
import type { Account, Tokens } from '@gym/domain/api/auth'
import type { createGym, deleteGym } from '@gym/domain/api/gyms'
import type { BodyOf, Entrance } from './entrance.ts'
import type { OpenGym } from './gym/open-gym.ts'
import type { Call } from './http.ts'
import type { Observable } from './observable.ts'
import type { Waiting } from './waiting.ts'

export interface DeviceState {
  /** The last server signed in to. */
  server: string | null
  account: Account | null
  /** What the server has just answered to a sign-in, for as long as that is being stored. */
  arriving: Account | null
  /** Call `gym.sync.start()` to keep it current. */
  gym: OpenGym | null
  /** The name of the gym that was open when the account lost it here, until another is chosen. */
  lostGym: string | null
  /** The server, not the person, ended the last sign-in. */
  wasSignedOut: boolean
  preferences: Record<string, unknown>
}

/** The app without its screens. Opening it uses no network. */
export interface Device extends Entrance {
  state: Observable<DeviceState>
  /** Gyms that are not open are counted in the background, moments after the device opens. */
  waiting: Observable<Waiting>
  /** Signs in with tokens that were got another way, such as from an identity provider. */
  adopt(server: string, tokens: Tokens): Promise<void>
  signOut(): Promise<void>
  /** Needs the server, and uploads what waits first. */
  signOutEverywhere(): Promise<void>
  changeEmail(body: BodyOf<typeof changeEmail>): Promise<void>
  /** Uploads what waits first, and deletes nothing if that fails. */
  deleteAccount(body: BodyOf<typeof deleteAccount>): Promise<void>
  /** Fetches the account's gyms again, and uploads what any of them has pending. */
  refreshAccount(): Promise<void>
  /** Uploads all that the account has here, rejected scans too, and brings the open gym up to date. */
  syncNow(): Promise<void>
  /** Erases what signed-out accounts left here, for when they will not sign in again. */
  discardLeftBehind(): Promise<void>
  /** Erases what waits for the gyms that this sign-in has lost, as when they were deleted. */
  discardOutOfReach(): Promise<void>
  /** Keeps trying to upload for the gyms that are not open, until the returned function is called. */
  keepUploading(): () => void
  /** Null returns to the gym picker. */
  selectGym(gymId: string | null): Promise<void>
  createGym(body: BodyOf<typeof createGym>): Promise<void>
  acceptInvite(token: string): Promise<void>
  /** Uploads what waits first, and does not leave if that fails. */
  leaveGym(): Promise<void>
  /** Deletes the open gym for everyone, with whatever waits for it here. */
  deleteGym(body: BodyOf<typeof deleteGym>): Promise<void>
  /** Uploads what waits, locks this sign-in to scanning in the open gym, and erases the other gyms' caches. */
  startKiosk(pin: string): Promise<void>
  /** Calls an endpoint as the signed-in account. */
  call: Call
  /** Calls endpoints that need no sign-in. */
  publicApi(server: string): Call
  setPreference(name: string, value: unknown): Promise<void>
  /** Failures of background work on the device itself, such as a full disk. */
  onFault(listener: (error: unknown) => void): () => void
  close(): Promise<void>
}
