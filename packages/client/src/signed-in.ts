import { getAccount, signOut, type Account, type Tokens } from '@gym/domain/api/auth'
import type { Membership } from '@gym/domain/api/records'
import { SECOND } from '@gym/domain/time'
import { connect, TOKENS_SECRET, type Connection } from './connection.ts'
import type { FactStore } from './device-facts.ts'
import { ignoreServerFailure, NotPossible } from './errors.ts'
import { createGymShelf, type ShelfEvents } from './gym-shelf.ts'
import { countPending, isEmpty, NO_BACKLOG, type Backlog } from './gym/backlog.ts'
import type { OpenGym } from './gym/open-gym.ts'
import type { Ports } from './ports.ts'
import type { Tally } from './waiting.ts'

const FAREWELL_TIMEOUT = 3 * SECOND

/** One account on one server, from sign-in to sign-out. The device calls these one at a time. */
export interface SignedIn {
  /** Names the server and the account. */
  owner: string
  connection: Connection
  fetchAccount(): Promise<Account>
  /** Stores the account, and puts each of its gyms on the shelf. */
  remember(account: Account): Promise<void>
  /** Erases the cache of every gym that the account has lost. */
  forgetLostGyms(account: Account): Promise<void>
  openGym(gymId: string): Promise<OpenGym>
  /** Uploads what is pending in every gym, open or not. Throws unless all that this sign-in may send has gone. */
  handIn(): Promise<void>
  /** Makes what the server rejected pending again, in every gym. */
  retryRejected(): Promise<void>
  /** Tells the server, if it answers quickly. */
  sayGoodbye(): Promise<void>
  /** Erases the tokens, caches and pass keys. Outboxes stay, for this account alone. */
  erase(): Promise<void>
  close(): Promise<void>
}

export interface SignedInParts extends ShelfEvents {
  facts: FactStore
  tally: Tally
  onRefused(): void
}

export function signedIn(ports: Ports, server: string, tokens: Tokens, parts: SignedInParts): SignedIn {
  const { facts, tally, onRefused, ...events } = parts
  const owner = `${server} ${tokens.userId}`
  const connection = connect(ports, server, tokens, onRefused)
  const shelf = createGymShelf(ports, connection, {
    ...events,
    owner,
    detailed: (membership) => detailed(membership),
    onCounted: (gymId, backlog) => tally.note(owner, gymId, backlog),
  })
  const shelved = (): Membership[] => facts.get().shelves[owner] ?? []
  const shelve = (gyms: Membership[]): Promise<void> =>
    facts.save({ shelves: { ...facts.get().shelves, [owner]: gyms } })
  const find = (gyms: Membership[] | undefined, gymId: string): Membership | undefined =>
    gyms?.find(({ gym }) => gym.id === gymId)

  const backlogOf = ({ gym }: Membership): Backlog => tally.waiting.get().own[gym.id] ?? NO_BACKLOG
  // A gym stays open as it was first opened, so one that the account still has must get its details.
  const detailed = (bare: Membership): Membership => find(facts.get().account?.gyms, bare.gym.id) ?? bare

  async function handIn(): Promise<void> {
    const due = shelved().filter((membership) => countPending(backlogOf(membership)) > 0)
    const uploads = due.map(detailed).map(shelf.handIn)
    // One gym's failure must not cut another's upload short.
    await Promise.allSettled(uploads)
    await Promise.all(uploads)
  }

  return {
    owner,
    connection,
    handIn,
    fetchAccount: () => connection.call(getAccount),
    async remember(account) {
      const added = account.gyms.filter(({ gym }) => !find(shelved(), gym.id))
      if (added.length > 0) await shelve([...shelved(), ...added.map(withoutDetails)])
      if (account !== facts.get().account) await facts.save({ server, account })
    },
    async forgetLostGyms(account) {
      for (const membership of shelved().filter(({ gym }) => !find(account.gyms, gym.id))) {
        await shelf.handIn(membership).catch(ignoreServerFailure)
        await shelf.forget(membership)
        if (isEmpty(backlogOf(membership))) await shelve(shelved().filter((other) => other !== membership))
      }
    },
    async openGym(gymId) {
      const membership = find(facts.get().account?.gyms, gymId)
      if (!membership) throw new NotPossible('You no longer belong to this gym.')
      return shelf.open(membership)
    },
    async retryRejected() {
      for (const membership of shelved().filter((each) => backlogOf(each).rejected > 0)) {
        const { outbox } = await shelf.open(detailed(membership))
        await outbox.retryRejected()
      }
    },
    async sayGoodbye() {
      let timer: ReturnType<typeof setTimeout> | undefined
      await Promise.race([
        handIn().catch(ignoreServerFailure),
        new Promise((resolve) => (timer = setTimeout(resolve, FAREWELL_TIMEOUT))),
      ])
      clearTimeout(timer)
      await connection.call(signOut, { timeout: FAREWELL_TIMEOUT }).catch(ignoreServerFailure)
    },
    async erase() {
      connection.end()
      // Tokens go last: a crash part-way leaves a device that is still signed in, never a cache without an owner.
      for (const membership of shelved()) await shelf.forget(membership)
      await facts.save({ account: null, gymId: null, lostGym: null })
      await ports.secrets.remove(TOKENS_SECRET)
    },
    async close() {
      connection.end()
      await shelf.close()
    },
  }
}

/** Enough to open a gym's outbox again, with no name or pass left behind after sign-out. */
function withoutDetails({ gym, person }: Membership): Membership {
  const { id, gymId, role, status, codeVersion, keyVersion, updatedAt } = person
  const blank = { name: '', membershipEndsOn: null, freezes: [] }
  return { gym, person: { id, gymId, role, status, codeVersion, keyVersion, updatedAt, ...blank } }
}
