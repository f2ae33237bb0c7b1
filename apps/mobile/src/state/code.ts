import { Unreachable } from '@gym/client/errors'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'

/** A part of the app that a browser downloads apart. Unlike `lazy`, it can be tried again after a failure. */
export const useCode = <Module>(name: string, load: () => Promise<Module>): UseQueryResult<Module> =>
  useQuery({
    queryKey: ['code', name],
    queryFn: () => load().catch((cause: unknown) => Promise.reject(new Unreachable(undefined, { cause }))),
    staleTime: 'static',
    gcTime: Infinity,
  })
