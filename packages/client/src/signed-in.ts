import { getAccount, signOut, type Account, type Tokens } from '@gym/domain/api/auth'
import type { Membership } from '@gym/domain/api/records'
import { SECOND } from '@gym/domain/time'
import { connect, TOKENS_SECRET, type Connection } from './connection.ts'
import type { FactStore } from './device-facts.ts'
import { ignoreServerFailure, NotPossible } from './errors.ts'
import { createGymShelf } from './gym-shelf.ts'
import type { OpenGym } from './gym/open-gym.ts'
import type { Ports } from './ports.ts'

const FAREWELL_TIMEOUT = 3 * SECOND

/** One account on one server, from sign-in to sign-out. The device calls these one at a time. */
export interface SignedIn {
  connection: Connection
  fetchAccount(): Promise<Account>
  /** Stores the account, and erases the cache of every gym that it has lost. */
  remember(account: Account): Promise<void>
  openGym(gymId: string): Promise<OpenGym>
  /** Uploads what is pending in every gym, open or not, as far as the server can be reached. */
  handIn(): Promise<void>
  /** Tells the server, if it answers quickly. */
  sayGoodbye(): Promise<void>
  /** Erases the tokens, caches and pass keys. Outboxes stay, for this account alone. */
  erase(): Promise<void>
  close(): Promise<void>
}

export interface SignedInEvents {
  onRefused(): void
  onRemoved(): void
  onFault(error: unknown): void
}

export function signedIn(
  ports: Ports,
  facts: FactStore,
  server: string,
  tokens: Tokens,
  events: SignedInEvents,
): SignedIn {
  const owner = `${server} ${tokens.userId}`
  const connection = connect(ports, server, tokens, events.onRefused)
  const shelf = createGymShelf(ports, connection, { ...events, owner })
  const shelved = (): Membership[] => facts.get().shelves[owner] ?? []
  const shelve = (gyms: Membership[]): Promise<void> =>
    facts.save({ shelves: { ...facts.get().shelves, [owner]: gyms } })
  const find = (gyms: Membership[] | undefined, gymId: string): Membership | undefined =>
    gyms?.find(({ gym }) => gym.id === gymId)

  async function handIn(): Promise<void> {
    // A gym stays open as it was first opened, so one that the account still has must get its details.
    const memberships = shelved().map((bare) => find(facts.get().account?.gyms, bare.gym.id) ?? bare)
    await Promise.all(memberships.map(shelf.handIn))
  }

  return {
    connection,
    handIn,
    fetchAccount: () => connection.call(getAccount),
    async remember(account) {
      for (const membership of shelved()) {
        if (find(account.gyms, membership.gym.id)) continue
        const isEmpty = await shelf.handIn(membership)
        await shelf.forget(membership)
        if (isEmpty) await shelve(shelved().filter((other) => other !== membership))
      }
      await facts.save({ server, account })
    },
    async openGym(gymId) {
      const membership = find(facts.get().account?.gyms, gymId)
      if (!membership) throw new NotPossible('You no longer belong to this gym.')
      if (!find(shelved(), gymId)) await shelve([...shelved(), withoutDetails(membership)])
      return shelf.open(membership)
    },
    async sayGoodbye() {
      let timer: ReturnType<typeof setTimeout> | undefined
      await Promise.race([
        handIn(),
        new Promise((resolve) => (timer = setTimeout(resolve, FAREWELL_TIMEOUT))),
      ])
      clearTimeout(timer)
      await connection.call(signOut, { timeout: FAREWELL_TIMEOUT }).catch(ignoreServerFailure)
    },
    async erase() {
      connection.end()
      // Tokens go last: a crash part-way leaves a device that is still signed in, never a cache without an owner.
      for (const membership of shelved()) await shelf.forget(membership)
      await facts.save({ account: null, gymId: null })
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
