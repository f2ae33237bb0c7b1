import { createContext, useEffect, useMemo, useState } from 'react'
import { Linking } from 'react-native'
import { useProvided } from './provided'

export interface Invitation {
  token: string
  server: string | null
}

interface OpenedInvitation {
  invitation: Invitation | null
  hold(invitation: Invitation | null): void
  clear(): void
}

const LINK = /^(?:(https?:\/\/[^/\s]+)|gymattendance:\/)\/join\/([\w-]+)/

/** Reads `https://<server>/join/<token>` and `gymattendance://join/<token>?server=<address>`. */
export function parseInvitation(text: string): Invitation | null {
  const [, origin, token] = LINK.exec(text.trim()) ?? []
  if (!token) return null
  return { token, server: origin ?? new URLSearchParams(text.trim().split('?')[1]).get('server') }
}

export const InvitationContext = createContext<OpenedInvitation | null>(null)

export const useInvitation = (): OpenedInvitation => useProvided(InvitationContext)

/** Holds on to the invitation that the app was opened with, while its reader signs in or up. */
export function useInvitationLinks(): OpenedInvitation {
  const [invitation, setInvitation] = useState<Invitation | null>(null)
  useEffect(() => {
    function open(url: string | null | undefined): void {
      const opened = parseInvitation(url ?? '')
      if (opened) setInvitation(opened)
    }
    void Promise.resolve(Linking.getInitialURL()).then(open)
    const subscription = Linking.addEventListener('url', ({ url }) => open(url))
    return () => subscription?.remove()
  }, [])
  return useMemo(() => ({ invitation, hold: setInvitation, clear: () => setInvitation(null) }), [invitation])
}
