import {
  checkShift,
  removePunch,
  uncheckShift,
  type PunchEntry,
  type ShiftEntry,
} from '@gym/domain/api/shifts'
import Check from 'lucide-react-native/icons/check'
import { useState } from 'react'
import { useAction } from '../../state/action'
import { useGym, useGymState } from '../../state/gym'
import { Button } from '../../ui/button'
import { useConfirm } from '../../ui/confirm'
import { Dialog } from '../../ui/dialog'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'
import { ShiftDetails } from '../shifts/shift-details'
import { CorrectionForm } from './shift-forms'
import { PunchForm } from './punch-form'

export interface PersonShift {
  /** Null once the person is deleted. */
  personId: string | null
  name: string
  shift: ShiftEntry
}

const WIDE = { flexGrow: 1 }

/** A shift as the owner opened it, and the ways to settle it. */
export function ShiftDialog({ personId, name, shift, onClose }: PersonShift & { onClose(): void }) {
  const { calendar } = useGymState()
  const [form, setForm] = useState<'correction' | 'punch' | null>(null)
  if (form === 'correction')
    return (
      <Dialog title="Correct shift" onClose={onClose}>
        <CorrectionForm name={name} shift={shift} onSaved={onClose} />
      </Dialog>
    )
  if (form === 'punch' && personId)
    return (
      <Dialog title="Add missing punch" onClose={onClose}>
        <PunchForm
          personId={personId}
          name={name}
          around={calendar.dayOf(Date.parse(shift.clockIn))}
          onSaved={onClose}
        />
      </Dialog>
    )
  return (
    <Dialog
      title={name}
      onClose={onClose}
      actions={
        <>
          {personId && <Button label="Add missing punch" style={WIDE} onPress={() => setForm('punch')} />}
          <Button label="Correct" style={WIDE} onPress={() => setForm('correction')} />
          <CheckButton shift={shift} onDone={onClose} />
        </>
      }
    >
      <ShiftDetails
        shift={shift}
        actionFor={(punch) =>
          punch.source === 'owner' && <RemovePunchButton punch={punch} onDone={onClose} />
        }
      />
      {shift.flags.includes('night') && (
        <Text variant="small" color="muted">
          “Looks right” also says that they work nights, so their other nights are not flagged.
        </Text>
      )}
    </Dialog>
  )
}

function CheckButton({ shift, onDone }: { shift: ShiftEntry; onDone(): void }) {
  const gym = useGym()
  const toast = useToast()
  const { id: shiftId, clockIn, clockOut, checked, flags } = shift
  const toggle = useAction(async () => {
    if (checked) await gym.call(uncheckShift, { params: { shiftId } })
    else await gym.call(checkShift, { params: { shiftId }, body: { clockIn, clockOut } })
    onDone()
    toast(checked ? 'The shift is unchecked again.' : 'The shift is checked.')
  })
  if (checked) return <Button label="Mark as unchecked" style={WIDE} {...toggle} />
  return flags.length > 0 && <Button label="Looks right" icon={Check} style={WIDE} {...toggle} />
}

function RemovePunchButton({ punch, onDone }: { punch: PunchEntry; onDone(): void }) {
  const gym = useGym()
  const confirm = useConfirm()
  const remove = useAction(async () => {
    const message = 'The punches after it are paired again, as they were before it was added.'
    if (!(await confirm({ title: 'Remove this punch?', message, confirmLabel: 'Remove', danger: true })))
      return
    await gym.call(removePunch, { params: { punchId: punch.id } })
    onDone()
  })
  return <Button label="Remove" variant="quiet" {...remove} />
}
