import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useLocalQuery } from '../../state/queries'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { useLayout } from '../../ui/use-layout'
import { AddShiftForm } from './shift-forms'

const PAID_ROLES = ['staff', 'trainer', 'owner'] as const

export function AddShiftButton({ suggested }: { suggested: string | undefined }) {
  const { cramped } = useLayout()
  const [open, setOpen] = useState(false)
  const { data: staff } = useLocalQuery(['staff'], async ({ people }) => {
    const found = await Promise.all(PAID_ROLES.map((role) => people.search({ role }, { limit: 1000 })))
    return found.flat().map(({ id, name }) => ({ value: id, label: name }))
  })
  const close = () => setOpen(false)
  return (
    <>
      <Button label="Add shift" icon={Plus} iconOnly={cramped} onPress={() => setOpen(true)} />
      {open && staff && (
        <Dialog title="Add shift" onClose={close}>
          <AddShiftForm staff={staff} suggested={suggested} onSaved={close} />
        </Dialog>
      )}
    </>
  )
}
