import { useNavigation, usePreventRemove } from '@react-navigation/native'
import type { LeaveGuardProps } from '../ui/form/discard-guard'

/** Keeps its screen from closing until `mayLeave` has agreed. */
export function LeaveGuard({ asks, mayLeave }: LeaveGuardProps): null {
  const navigation = useNavigation()
  usePreventRemove(asks, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action)
  })
  return null
}
