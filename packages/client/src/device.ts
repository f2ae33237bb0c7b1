import { deleteAccount, signOutEverywhere } from '@gym/domain/api/account'
import { signIn, signUp, type Account, type Tokens } from '@gym/domain/api/auth'
import type { Endpoint } from '@gym/domain/api/endpoint'
import { createGym, leaveGym } from '@gym/domain/api/gyms'
import { acceptInvite } from '@gym/domain/api/invites'
import type { Membership } from '@gym/domain/api/records'
import { TOKENS_SECRET } from './connection.ts'
import { openDeviceFacts } from './device-facts.ts'
import { ignoreServerFailure, NotPossible, Unreachable } from './errors.ts'
import type { OpenGym } from './gym/open-gym.ts'
import { send, type AnyInput, type Call, type Input } from './http.ts'
import { createSignal, createStore, type Observable } from './observable.ts'
import type { Ports } from './ports.ts'
import { createQueue } from './queue.ts'
import { parseServerAddress } from './server-address.ts'
import { signedIn, type SignedIn } from './signed-in.ts'

export interface DeviceState {
  /** The last server signed in to. */
  server: string | null
  account: Account | null
  /** Call `gym.sync.start()` to keep it current. */
  gym: OpenGym | null
  /** The server, not the person, ended the last sign-in. */
  wasSignedOut: boolean
  preferences: Record<string, unknown>
}

type BodyOf<E extends Endpoint> = Input<E> extends { body?: infer Body } ? Body : never

/** The app without its screens. Opening it uses no network. */
export interface Device {
  state: Observable<DeviceState>
  signIn(server: string, body: BodyOf<typeof signIn>): Promise<void>
  signUp(server: string, body: BodyOf<typeof signUp>): Promise<void>
  /** Signs in with tokens that were got another way, such as from an identity provider. */
  adopt(server: string, tokens: Tokens): Promise<void>
  signOut(): Promise<void>
  /** These two need the server, and upload the queues first. */
  signOutEverywhere(): Promise<void>
  deleteAccount(body: BodyOf<typeof deleteAccount>): Promise<void>
  /** Fetches the account's gyms again, and uploads what any of them has pending. */
  refreshAccount(): Promise<void>
  /** Null returns to the gym picker. */
  selectGym(gymId: string | null): Promise<void>
  createGym(body: BodyOf<typeof createGym>): Promise<void>
  acceptInvite(token: string): Promise<void>
  /** Uploads the open gym's queue first, and does not leave if that fails. */
  leaveGym(): Promise<void>
  /** Locks this sign-in to scanning in the open gym, and erases whatever else the device held. */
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

export async function openDevice(ports: Ports): Promise<Device> {
  const [facts, storedTokens] = await Promise.all([openDeviceFacts(ports), ports.secrets.get(TOKENS_SECRET)])
  const { server, account, gymId, preferences } = facts.get()
  const state = createStore<DeviceState>({
    server,
    account: null,
    gym: null,
    wasSignedOut: false,
    preferences,
  })
  const faults = createSignal<unknown>()
  const inTurn = createQueue()
  let current: SignedIn | null = null

  function requireSignIn(): SignedIn {
    if (!current) throw new NotPossible('Sign in first.')
    return current
  }

  function begin(origin: string, tokens: Tokens): SignedIn {
    const begun: SignedIn = signedIn(ports, facts, origin, tokens, {
      onRefused: () => void inTurn(() => end(begun, true)).catch(faults.emit),
      onRemoved: () => void refreshAccount().catch(ignoreServerFailure).catch(faults.emit),
      onFault: faults.emit,
    })
    return begun
  }

  async function end(ending: SignedIn | null, wasSignedOut: boolean): Promise<void> {
    if (!ending || ending !== current) return
    current = null
    state.set({ account: null, gym: null, wasSignedOut })
    await ending.erase()
  }

  async function select(id: string | null): Promise<void> {
    const gym = id === null ? null : await requireSignIn().openGym(id)
    if (id !== facts.get().gymId) await facts.save({ gymId: id })
    if (gym !== state.get().gym) await state.get().gym?.sync.stop()
    state.set({ gym, server: facts.get().server, account: facts.get().account, wasSignedOut: false })
  }

  /** Keeps the preferred gym open if the account still has it. A single gym needs no picking. */
  async function show(next: Account, preferredId: string | null): Promise<void> {
    const ids = next.gyms.map(({ gym }) => gym.id)
    if (!ids.some((id) => id === state.get().gym?.id)) state.set({ gym: null })
    const known = facts.get().account?.gyms.length === ids.length
    await requireSignIn().remember(next)
    const only = ids.length === 1 && !known ? ids[0] : undefined
    await select(ids.find((id) => id === preferredId) ?? only ?? null)
  }

  async function refreshAccount(): Promise<void> {
    const asking = current
    if (!asking) return
    const asked = facts.get().account
    const next = await asking.fetchAccount()
    // An answer that a sign-out, or a newly joined gym, has overtaken is dropped.
    await inTurn(async () => {
      if (asking === current && asked === facts.get().account) await show(next, facts.get().gymId)
    })
    if (asking === current) await asking.handIn()
  }

  const adopt = (origin: string, tokens: Tokens): Promise<void> =>
    inTurn(async () => {
      const next = begin(parseServerAddress(origin), tokens)
      const fetched = await next.fetchAccount()
      await end(current, false)
      await facts.save({ account: null })
      await ports.secrets.set(TOKENS_SECRET, JSON.stringify(tokens))
      current = next
      await show(fetched, null)
    })

  const publicApi = (origin: string): Call =>
    (async (endpoint: Endpoint, input: AnyInput = {}) =>
      send(ports.fetch, parseServerAddress(origin), endpoint, input)) as Call

  const enter = (origin: string, request: Promise<Tokens>): Promise<void> =>
    request
      .then((tokens) => adopt(origin, tokens))
      .catch((cause: unknown) => {
        throw cause instanceof Unreachable ? new Unreachable('Connect once to sign in', { cause }) : cause
      })

  /** Changes the account's list of gyms to match what the server has just confirmed. */
  const replaceGym = (id: string, joined: Membership[]): Promise<void> =>
    inTurn(async () => {
      const before = facts.get().account
      if (!before) return
      await show({ ...before, gyms: [...before.gyms.filter(({ gym }) => gym.id !== id), ...joined] }, id)
    })

  const call: Call = async (endpoint, ...input) => requireSignIn().connection.call(endpoint, ...input)
  const join = (membership: Membership): Promise<void> => replaceGym(membership.gym.id, [membership])
  const { deviceName } = ports

  const endAfter = (request: () => Promise<void>): Promise<void> =>
    inTurn(async () => {
      await state.get().gym?.sync.upload()
      await requireSignIn().handIn()
      await request()
      await end(current, false)
    })

  if (server && account && storedTokens) {
    current = begin(server, JSON.parse(storedTokens) as Tokens)
    const ids = account.gyms.map(({ gym }) => gym.id)
    await select(ids.find((id) => id === gymId || ids.length === 1) ?? null)
  }

  return {
    state,
    signIn: (origin, body) => enter(origin, publicApi(origin)(signIn, { body: { ...body, deviceName } })),
    signUp: (origin, body) => enter(origin, publicApi(origin)(signUp, { body: { ...body, deviceName } })),
    adopt,
    signOut: () =>
      inTurn(async () => {
        await current?.sayGoodbye()
        await end(current, false)
      }),
    signOutEverywhere: () => endAfter(() => call(signOutEverywhere)),
    deleteAccount: (body) => endAfter(() => call(deleteAccount, { body })),
    refreshAccount,
    selectGym: (id) => inTurn(() => select(id)),
    createGym: (body) => call(createGym, { body }).then(join),
    acceptInvite: (token) => call(acceptInvite, { body: { token } }).then(join),
    async leaveGym() {
      const { gym } = state.get()
      if (!gym) return
      await gym.sync.upload()
      await call(leaveGym, { params: { id: gym.id } })
      await replaceGym(gym.id, [])
    },
    async startKiosk(pin) {
      const { gym } = state.get()
      if (!gym) return
      // Afterwards the account's other gyms would refuse their queues.
      await requireSignIn().handIn()
      await gym.kiosk.start(pin)
      await Promise.all([gym.sync.download(), refreshAccount()]).catch(ignoreServerFailure)
    },
    call,
    publicApi,
    setPreference: (name, value) =>
      inTurn(async () => {
        await facts.save({ preferences: { ...facts.get().preferences, [name]: value } })
        state.set({ preferences: facts.get().preferences })
      }),
    onFault: faults.subscribe,
    close: () =>
      inTurn(async () => {
        await current?.close()
        current = null
        await facts.close()
      }),
  }
}
