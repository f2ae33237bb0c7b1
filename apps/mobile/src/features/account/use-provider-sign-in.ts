import { finishProviderSignIn, startProviderSignIn } from '@gym/domain/api/provider'
import { deviceName } from '../../platform/device-name'
import { app, visitProvider, type ProviderReturn } from '../../platform/provider-page'
import { useDevice } from '../../state/device'
import { useInvitation, type Invitation } from '../../state/invitation'

export interface Attempt {
  server: string
  ticket: string
  /** The one that the app was opened with, which a browser would forget on the way. */
  opened: Invitation | null
  /** The token that a new account joins its gym with. */
  invitation?: string
}

/** The key of the mutation that finishes a browser's sign-in. It outlasts the screen that starts it. */
export const RETURNING = ['returning from the provider']

export function useProviderSignIn(): {
  start(server: string, invitation?: string): Promise<void>
  finish(returned: ProviderReturn<Attempt>): Promise<void>
} {
  const device = useDevice()
  const { invitation: held, hold } = useInvitation()

  async function finish({ answer, kept }: ProviderReturn<Attempt>): Promise<void> {
    const { server, ticket, opened, invitation } = kept
    const body = { ticket, answer, invitation, deviceName: deviceName() }
    const { isNew: _, ...tokens } = await device.publicApi(server)(finishProviderSignIn, { body })
    if (opened) hold({ ...opened, agreed: true })
    await device.adopt(server, tokens)
  }

  return {
    finish,
    async start(server, invitation) {
      const { url, ticket } = await device.publicApi(server)(startProviderSignIn, { body: { app } })
      const returned = await visitProvider(url, { server, ticket, opened: held, invitation })
      if (returned) await finish(returned)
    },
  }
}
