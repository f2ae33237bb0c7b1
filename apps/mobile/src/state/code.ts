import { asFailure } from '@gym/client/errors'
import { queryOptions } from '@tanstack/react-query'

/** A part of the app that a browser downloads apart. Unlike `lazy`, a query can be tried again after a failure. */
export const codeQuery = <Module>(name: string, load: () => Promise<Module>) =>
  queryOptions({
    queryKey: ['code', name],
    queryFn: () => load().catch((cause: unknown) => Promise.reject(asFailure(cause))),
    staleTime: 'static',
    gcTime: Infinity,
  })
