import { day, orBlank } from '@gym/domain/api/fields'
import { updatePerson } from '@gym/domain/api/people'
import type { Person } from '@gym/domain/api/records'
import type { Day } from '@gym/domain/days'
import { extended } from '@gym/domain/extend'
import { hasEnded } from '@gym/domain/person'
import { useState } from 'react'
import { z } from 'zod'
import { useAction } from '../../state/action'
import { useFormat } from '../../state/format'
import { useGym } from '../../state/gym'
import { useToday } from '../../state/today'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { DateField } from '../../ui/form/date-field'
import { Form } from '../../ui/form/form'
import { useForm } from '../../ui/form/use-form'
import { Text } from '../../ui/text'

type Reactivate = (end?: { membershipEndsOn: Day | null }) => Promise<unknown>

/** Past their end date a status alone lets nobody in, so it asks for a new one. */
export function ReactivateButton({ person }: { person: Person }) {
  const gym = useGym()
  const today = useToday()
  const [asking, setAsking] = useState(false)
  const reactivate: Reactivate = (end) =>
    gym.call(updatePerson, { params: { pid: person.id }, body: { status: 'active', ...end } })
  const press = useAction(async () => (hasEnded(person, today) ? setAsking(true) : reactivate()))
  return (
    <>
      <Button label="Reactivate" {...press} />
      {asking && <NewEndDialog person={person} reactivate={reactivate} onClose={() => setAsking(false)} />}
    </>
  )
}

interface NewEndDialogProps {
  person: Person
  reactivate: Reactivate
  onClose(): void
}

function NewEndDialog({ person, reactivate, onClose }: NewEndDialogProps) {
  const format = useFormat()
  const today = useToday()
  const [endedOn] = useState(person.membershipEndsOn)
  const inAMonth = extended(person, { months: 1, days: 0 }, today).membershipEndsOn
  const form = useForm(
    z.object({ membershipEndsOn: orBlank(day.refine((end) => end >= today, 'Choose today or a later day')) }),
    { membershipEndsOn: person.role === 'member' ? inAMonth : null },
  )
  return (
    <Dialog title={`Reactivate ${person.name}`} onClose={onClose}>
      <Form
        form={form}
        guard={false}
        submitLabel="Reactivate"
        onSubmit={(end) => reactivate(end).then(onClose)}
      >
        <Text>Their membership ended on {format.day(endedOn!)}, so they need a new end date.</Text>
        <DateField
          control={form.control}
          name="membershipEndsOn"
          label="Membership ends"
          hint="Without a date, it never ends."
          min={today}
          optional
        />
      </Form>
    </Dialog>
  )
}
