import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useDevice, useDeviceState } from '../../state/device'
import { useInvitation } from '../../state/invitation'
import { describeFailure } from '../../ui/failure'
import { useToast } from '../../ui/toast'

const PREFERENCE = 'usedInvitation'

interface UsedLink {
  token: string
  personId: string
}

interface OwnLink {
  /** The account is the invited person already, and their gym is opening. */
  isOwn: boolean
  /** Leaves the invitation for the gym that is open. */
  leave(): Promise<void>
}

/** Members come back through their link, also at a door with no signal, so the device remembers whose it was. */
export function useOwnLink(token: string, invitedId: string | undefined): OwnLink {
  const device = useDevice()
  const toast = useToast()
  const { account, preferences } = useDeviceState()
  const { clear } = useInvitation()
  const used = preferences[PREFERENCE] as UsedLink | undefined
  const personId = used?.token === token ? used.personId : invitedId
  const gymId = account?.gyms.find(({ person }) => person.id === personId)?.gym.id

  async function leave(): Promise<void> {
    const joinedId = device.state.get().gym?.state.get().me.id
    clear()
    if (joinedId) await device.setPreference(PREFERENCE, { token, personId: joinedId } satisfies UsedLink)
  }

  const { mutate: open, isError } = useMutation({
    mutationFn: (id: string) => device.selectGym(id).then(leave),
    onError: (error) => toast(describeFailure(error).message, 'bad'),
  })
  useEffect(() => {
    if (gymId) open(gymId)
  }, [gymId, open])
  return { isOwn: gymId !== undefined && !isError, leave }
}
