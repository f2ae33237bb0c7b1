import type { OpenGym } from '@gym/client/gym/open-gym'
import { MINUTE } from '@gym/domain/time'
import { useIsFocused } from '@react-navigation/native'
import {
  hashKey,
  useInfiniteQuery,
  useQuery,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { onReconnect, useGym } from './gym'

type Source = 'local' | 'server'
type Read<Data> = (gym: OpenGym) => Promise<Data>

/**
 * Milliseconds from a change to the refresh: a verdict is drawn before the list behind it, and a rush of scans
 * does not become a rush of requests.
 */
const PAUSES: Record<Source, number> = { local: 100, server: 500 }

/** Time alone changes an answer, as sessions finish and shifts close. And a request can be lost while the sync is well. */
const ASK_AGAIN_AFTER = MINUTE

interface Options {
  /**
   * What the answer depends on besides its key, such as search text or a number of rows. When this changes, the last
   * answer stays until the next is there. When the key changes, it goes at once.
   */
  refinedBy?: unknown[]
}

function useGymQuery<Data>(
  source: Source,
  key: unknown[],
  read: Read<Data>,
  { refinedBy = [] }: Options = {},
): UseQueryResult<Data> {
  const gym = useGym()
  return useQuery({
    queryKey: [source, hashKey(key), refinedBy],
    queryFn: () => read(gym),
    placeholderData: (last, lastQuery) => (lastQuery?.queryKey[1] === hashKey(key) ? last : undefined),
    refetchInterval: source === 'server' && ASK_AGAIN_AFTER,
    // Tabs stay mounted. One that is out of sight catches up when it is shown.
    enabled: useIsFocused(),
  })
}

/** Reads the device's own tables, again after each change. */
export const useLocalQuery = <Data>(
  key: unknown[],
  read: Read<Data>,
  options?: Options,
): UseQueryResult<Data> => useGymQuery('local', key, read, options)

/** Asks the server, again after each change that a sync brings, and every minute. */
export const useServerQuery = <Data>(
  key: unknown[],
  read: Read<Data>,
  options?: Options,
): UseQueryResult<Data> => useGymQuery('server', key, read, options)

export interface Page<Row> {
  rows: Row[]
  next: string | null
}

/** The rows of every page fetched so far. */
export function useServerPages<Row>(
  key: unknown[],
  read: (gym: OpenGym, after: string | undefined) => Promise<Page<Row>>,
): UseInfiniteQueryResult<Row[]> {
  const gym = useGym()
  return useInfiniteQuery({
    queryKey: ['server', ...key],
    queryFn: ({ pageParam }) => read(gym, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ rows }) => rows),
    refetchInterval: ASK_AGAIN_AFTER,
    enabled: useIsFocused(),
  })
}

/** Refreshes the queries when the gym changes or comes back online. Returns the way to stop. */
export function keepQueriesFresh(client: QueryClient, gym: OpenGym): () => void {
  const timers = new Map<Source, ReturnType<typeof setTimeout>>()
  function refresh(source: Source): void {
    if (timers.has(source)) return
    const run = (): void => {
      timers.delete(source)
      // A first fetch that is under way is not restarted, and may have read before the change.
      if (client.isFetching({ queryKey: [source] }) > 0) refresh(source)
      else void client.invalidateQueries({ queryKey: [source] })
    }
    timers.set(source, setTimeout(run, PAUSES[source]))
  }

  const stops = [
    gym.onChange(() => refresh('local')),
    gym.onChange(() => refresh('server')),
    onReconnect(gym, () => refresh('server')),
  ]
  return () => {
    stops.forEach((stop) => stop())
    timers.forEach((timer) => clearTimeout(timer))
  }
}
