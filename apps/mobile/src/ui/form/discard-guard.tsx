import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useUnloadGuard } from '../../platform/unload-guard'
import { ConfirmProvider, useConfirm, type Question } from '../confirm'
import { useBeforeDialogCloses } from '../dialog'

const DISCARD: Question = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
}

interface DiscardGuardProps {
  unsaved: boolean
  saving?: boolean
}

/** Asks before a screen, dialog or page closes on unsaved changes. A save that is under way may close the first two. */
export function DiscardGuard(props: DiscardGuardProps) {
  // Asked from here, the question is in front of this form's dialog, and goes when that does.
  return (
    <ConfirmProvider>
      <Guard {...props} />
    </ConfirmProvider>
  )
}

function Guard({ unsaved, saving }: DiscardGuardProps): null {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const asks = unsaved && !saving

  useUnloadGuard(unsaved)
  useBeforeDialogCloses(asks ? () => confirm(DISCARD) : null)
  usePreventRemove(asks, async ({ data }) => {
    if (await confirm(DISCARD)) navigation.dispatch(data.action)
  })
  return null
}
