import { Share } from 'react-native'

/** On `copied`, tell the user so: nothing else on the screen shows it. */
export type Shared = 'shared' | 'copied' | 'cancelled'

export async function shareLink(url: string): Promise<Shared> {
  const { action } = await Share.share({ message: url })
  return action === Share.dismissedAction ? 'cancelled' : 'shared'
}
