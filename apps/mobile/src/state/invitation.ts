import { createContext, useEffect, useMemo, useState } from 'react'
import { Linking } from 'react-native'
import { useProvided } from './provided'

export interface Invitation {
  token: string
  server: string
}

export interface HeldInvitation extends Invitation {
  /** Its reader has pressed the button, so it is accepted as soon as they are signed in. */
  agreed?: boolean
}

interface OpenedInvitation {
  invitation: HeldInvitation | null
  hold(invitation: HeldInvitation): void
  clear(): void
}

const LINK = /^(?:(https?:\/\/[^/\s]+)|gymattendance:\/)\/join\/([\w-]+)/

/** Reads `https://<server>/join/<token>` and `gymattendance://join/<token>?server=<address>`. */
export function parseInvitation(text: string): Invitation | null {
  const [, origin, token] = LINK.exec(text.trim()) ?? []
  const server = origin ?? new URLSearchParams(text.trim().split('?')[1]).get('server')
  return token && server ? { token, server } : null
}

export const InvitationContext = createContext<OpenedInvitation | null>(null)

export const useInvitation = (): OpenedInvitation => useProvided(InvitationContext)

/** Holds on to the invitation that the app was opened with, until it is accepted or put aside. */
export function useInvitationLinks(): OpenedInvitation {
  const [invitation, setInvitation] = useState<HeldInvitation | null>(null)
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
