import { changeEmail, deleteAccount, signOutEverywhere } from '@gym/domain/api/account'
import type { Account, Tokens } from '@gym/domain/api/auth'
import { createGym, deleteGym, leaveGym } from '@gym/domain/api/gyms'
import { acceptInvite } from '@gym/domain/api/invites'
import type { Membership } from '@gym/domain/api/records'
import { connectPublicly, TOKENS_SECRET } from './connection.ts'
import type { Device, DeviceState } from './device-contract.ts'
import { openDeviceFacts } from './device-facts.ts'
import { createEntrance } from './entrance.ts'
import { ignoreServerFailure, NotPossible } from './errors.ts'
import type { GymState } from './gym/gym-state.ts'
import type { Call } from './http.ts'
import { createSignal, createStore } from './observable.ts'
import type { Ports } from './ports.ts'
import { createQueue } from './queue.ts'
import { parseServerAddress } from './server-address.ts'
import { signedIn, type SignedIn } from './signed-in.ts'
import { startRetryLoop } from './sync/retry-loop.ts'
import { createTally } from './waiting.ts'

export type { Device, DeviceState }

const hasGym = ({ gyms }: Account, id: string | null): boolean => gyms.some(({ gym }) => gym.id === id)

export async function openDevice(ports: Ports): Promise<Device> {
  const [facts, storedTokens] = await Promise.all([openDeviceFacts(ports), ports.secrets.get(TOKENS_SECRET)])
  const { server, account, gymId, preferences } = facts.get()
  const state = createStore<DeviceState>({
    server,
    account: null,
    arriving: null,
    gym: null,
    lostGym: null,
    wasSignedOut: facts.wasLost,
    preferences,
  })
  const tally = createTally(ports, facts)
  const faults = createSignal<unknown>()
  const inTurn = createQueue()
  let current: SignedIn | null = null

  function requireSignIn(): SignedIn {
    if (!current) throw new NotPossible('Sign in first.')
    return current
  }

  function begin(origin: string, tokens: Tokens): SignedIn {
    const begun: SignedIn = signedIn(ports, origin, tokens, {
      facts,
      tally,
      onRefused: () => void inTurn(() => end(begun, true)).catch(faults.emit),
      onRemoved: () => void refreshAccount().catch(ignoreServerFailure).catch(faults.emit),
      onLearned: (learned) => void inTurn(() => learn(begun, learned)).catch(faults.emit),
      onMended: () =>
        void inTurn(async () => begun === current && select(facts.get().gymId)).catch(faults.emit),
      onFault: faults.emit,
    })
    return begun
  }

  function setCurrent(next: SignedIn | null): void {
    current = next
    tally.showTo(next?.owner ?? null)
  }

  async function end(ending: SignedIn | null, wasSignedOut: boolean): Promise<void> {
    if (!ending || ending !== current) return
    setCurrent(null)
    state.set({ account: null, gym: null, lostGym: null, wasSignedOut })
    await ending.erase()
  }

  async function select(id: string | null): Promise<void> {
    const gym = id === null ? null : await requireSignIn().openGym(id)
    if (id !== facts.get().gymId) await facts.save({ gymId: id, ...(gym && { lostGym: null }) })
    if (gym !== state.get().gym) await state.get().gym?.sync.stop()
    const { server, account, lostGym } = facts.get()
    state.set({ gym, server, account, lostGym, wasSignedOut: false })
  }

  /** A single gym needs no picking, unless it would take the place of a lost one: its scans would go astray. */
  function onlyGym({ gyms }: Account): string | null {
    return gyms.length === 1 && facts.get().lostGym === null ? gyms[0]!.gym.id : null
  }

  /** Keeps the preferred gym open if the account still has it. */
  async function show(next: Account, preferredId: string | null): Promise<void> {
    const open = state.get().gym
    if (open && !hasGym(next, open.id)) {
      await facts.save({ gymId: null, lostGym: open.state.get().gym.name })
      state.set({ gym: null, lostGym: facts.get().lostGym })
    }
    const hadNone = !facts.get().account?.gyms.length
    await requireSignIn().forgetLostGyms(next)
    await requireSignIn().remember(next)
    await select(hasGym(next, preferredId) ? preferredId : hadNone ? onlyGym(next) : null)
    await tally.countTheRest()
  }

  /** The account's list of gyms follows what their pulls bring, so that it is right offline too. */
  async function learn(learner: SignedIn, { gym, me }: GymState): Promise<void> {
    const { account } = facts.get()
    if (learner !== current || !account) return
    const gyms = account.gyms.map((listed) =>
      listed.gym.id === gym.id ? { gym, person: { ...listed.person, role: me.role } } : listed,
    )
    if (JSON.stringify(gyms) === JSON.stringify(account.gyms)) return
    await learner.remember({ ...account, gyms })
    state.set({ account: facts.get().account })
  }

  async function refreshAccount(): Promise<void> {
    const asking = current
    if (!asking) return
    const asked = facts.get().account
    const next = await asking.fetchAccount()
    const isOvertaken = await inTurn(async () => {
      if (asking !== current || asked !== facts.get().account) return true
      await show(next, facts.get().gymId)
      return false
    })
    if (asking !== current) return
    // An answer may be older than a gym that was joined, or a name that was pulled, while it was on its way.
    await (isOvertaken ? refreshAccount() : asking.handIn().catch(ignoreServerFailure))
  }

  /** Does not hold up the device's other work, but lets the counting that is under way finish first. */
  async function handIn(): Promise<void> {
    const counted = await inTurn(async () => current)
    await counted?.handIn()
  }

  const adopt = (origin: string, tokens: Tokens): Promise<void> =>
    inTurn(async () => {
      const next = begin(parseServerAddress(origin), tokens)
      const fetched = await next.fetchAccount()
      state.set({ arriving: fetched })
      try {
        await end(current, false)
        await facts.save({ account: null, gymId: null, lostGym: null })
        await ports.secrets.set(TOKENS_SECRET, JSON.stringify(tokens))
        setCurrent(next)
        await show(fetched, null)
      } finally {
        state.set({ arriving: null })
      }
    })

  const publicApi = connectPublicly(ports)

  /** Changes the account's list of gyms to match what the server has just confirmed. */
  const replaceGym = (id: string, joined: Membership[]): Promise<void> =>
    inTurn(async () => {
      const before = facts.get().account
      if (!before) return
      await show({ ...before, gyms: [...before.gyms.filter(({ gym }) => gym.id !== id), ...joined] }, id)
    })

  const call: Call = async (endpoint, ...input) => requireSignIn().connection.call(endpoint, ...input)
  const join = (membership: Membership): Promise<void> => replaceGym(membership.gym.id, [membership])

  if (server && account && storedTokens) {
    setCurrent(begin(server, JSON.parse(storedTokens) as Tokens))
    await requireSignIn().remember(account)
    await select(hasGym(account, gymId) ? gymId : onlyGym(account))
  }
  void inTurn(tally.countTheRest).catch(faults.emit)

  return {
    state,
    waiting: tally.waiting,
    ...createEntrance(publicApi, ports.deviceName, adopt),
    adopt,
    signOut: () =>
      inTurn(async () => {
        await current?.sayGoodbye()
        await end(current, false)
      }),
    signOutEverywhere: () =>
      inTurn(async () => {
        // A failed upload must not keep a stolen phone signed in. What it leaves waits for the next sign-in.
        await requireSignIn().handIn().catch(ignoreServerFailure)
        await call(signOutEverywhere)
        await end(current, false)
      }),
    changeEmail: (body) =>
      inTurn(async () => {
        await call(changeEmail, { body })
        const { account, gymId } = facts.get()
        if (account) await show({ ...account, email: changeEmail.body.parse(body).email }, gymId)
      }),
    deleteAccount: (body) =>
      inTurn(async () => {
        const leaving = requireSignIn()
        await leaving.retryRejected()
        await leaving.handIn()
        await call(deleteAccount, { body })
        await end(leaving, false)
        await tally.discard(leaving.owner)
      }),
    refreshAccount,
    async syncNow() {
      await inTurn(() => requireSignIn().retryRejected())
      await handIn().finally(() => state.get().gym?.sync.now())
    },
    discardLeftBehind: () =>
      inTurn(async () => {
        const { owner } = requireSignIn()
        for (const other of Object.keys(facts.get().shelves)) if (other !== owner) await tally.discard(other)
      }),
    discardOutOfReach: () =>
      inTurn(async () => {
        const { account } = facts.get()
        if (!account) return
        await requireSignIn().forgetLostGyms(account)
        const lost = Object.keys(tally.waiting.get().own).filter((id) => !hasGym(account, id))
        await tally.discard(requireSignIn().owner, lost)
      }),
    keepUploading() {
      const loop = startRetryLoop(() => handIn().then(() => 'rest'))
      // The gym that was just left has stopped its own sync.
      const stopWatching = state.subscribe(loop.wake)
      return () => {
        stopWatching()
        void loop.stop()
      }
    },
    selectGym: (id) => inTurn(() => select(id)),
    createGym: (body) => call(createGym, { body }).then(join),
    acceptInvite: (token) => call(acceptInvite, { body: { token } }).then(join),
    async leaveGym() {
      const { gym } = state.get()
      if (!gym) return
      await handIn()
      await call(leaveGym, { params: { id: gym.id } })
      await replaceGym(gym.id, [])
    },
    deleteGym: (body) =>
      // In one turn, so that its own sync, which is refused from then on, does not report the gym as lost.
      inTurn(async () => {
        const { gym, account } = state.get()
        if (!gym || !account) return
        await call(deleteGym, { params: { id: gym.id }, body })
        await select(null)
        await show({ ...account, gyms: account.gyms.filter((kept) => kept.gym.id !== gym.id) }, null)
        await tally.discard(requireSignIn().owner, [gym.id])
      }),
    async startKiosk(pin) {
      const { gym } = state.get()
      if (!gym) return
      // Afterwards the account's other gyms would refuse their scans, and every gym its photos.
      await handIn()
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
