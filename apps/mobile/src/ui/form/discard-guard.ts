import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useConfirm } from '../confirm'

/** Asks before the screen closes on unsaved changes. A save that is under way may close it. */
export function DiscardGuard({ unsaved, saving }: { unsaved: boolean; saving?: boolean }): null {
  const navigation = useNavigation()
  const confirm = useConfirm()

  usePreventRemove(unsaved && !saving, async ({ data }) => {
    const discard = await confirm({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    })
    if (discard) navigation.dispatch(data.action)
  })
  return null
}
