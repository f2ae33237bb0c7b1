import { focusManager, QueryClient } from '@tanstack/react-query'
import { onForeground } from '../platform/foreground'

// What is in view is read again on each return to the foreground.
focusManager.setEventListener((onFocus) => onForeground(onFocus))

// Whether the network is up is only a hint, so every query and mutation is tried.
export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })
