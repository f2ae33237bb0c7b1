import { createContext, createElement, use, type ComponentType } from 'react'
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

export interface LeaveGuardProps {
  asks: boolean
  mayLeave(): Promise<boolean>
}

/** The navigator's way to hold a screen open. An invitation's form has no navigator, and need not wait for one. */
export const LeaveGuardContext = createContext<ComponentType<LeaveGuardProps>>(() => null)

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

function Guard({ unsaved, saving }: DiscardGuardProps) {
  const confirm = useConfirm()
  const asks = unsaved && !saving
  const mayLeave = () => confirm(DISCARD)

  useUnloadGuard(unsaved)
  useBeforeDialogCloses(asks ? mayLeave : null)
  return createElement(use(LeaveGuardContext), { asks, mayLeave })
}
