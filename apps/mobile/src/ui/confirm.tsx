import { createContext, use, useCallback, useState, type ReactNode } from 'react'
import { Button } from './button'
import { Dialog } from './dialog'
import { Text } from './text'

export interface Question {
  title: string
  message: string
  /** The verb that goes ahead, such as "Deactivate". */
  confirmLabel: string
  cancelLabel?: string
  danger?: boolean
}

/** A message made of the parts that apply. */
export const paragraphs = (...parts: (string | null | undefined)[]): string =>
  parts.filter(Boolean).join('\n\n')

type Confirm = (question: Question) => Promise<boolean>

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false))

/** Asks before something that is hard to undo. `Alert.alert` does nothing in a browser. */
export function useConfirm(): Confirm {
  return use(ConfirmContext)
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<(Question & { resolve(confirmed: boolean): void }) | null>(null)
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setOpen({ ...question, resolve })),
    [],
  )

  function answer(confirmed: boolean) {
    open?.resolve(confirmed)
    setOpen(null)
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Dialog
          title={open.title}
          onClose={() => answer(false)}
          actions={
            <>
              <Button label={open.cancelLabel ?? 'Cancel'} onPress={() => answer(false)} />
              <Button
                label={open.confirmLabel}
                variant={open.danger ? 'danger' : 'primary'}
                onPress={() => answer(true)}
              />
            </>
          }
        >
          <Text>{open.message}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  )
}
