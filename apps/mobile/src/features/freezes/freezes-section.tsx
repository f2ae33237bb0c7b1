import { dayRange } from '@gym/domain/api/fields'
import { updatePerson } from '@gym/domain/api/people'
import type { Person } from '@gym/domain/api/records'
import { addDays, daysBetween, type Day, type DayRange } from '@gym/domain/days'
import { LIMITS } from '@gym/domain/limits'
import { useState } from 'react'
import { useAction } from '../../state/action'
import { useFormat } from '../../state/format'
import { useGym } from '../../state/gym'
import { useToday } from '../../state/today'
import { Button } from '../../ui/button'
import { useConfirm } from '../../ui/confirm'
import { Dialog } from '../../ui/dialog'
import { DateField } from '../../ui/form/date-field'
import { Form } from '../../ui/form/form'
import { useForm } from '../../ui/form/use-form'
import { Row } from '../../ui/row'
import { Section } from '../../ui/section'

interface Editing {
  today: Day
  /** The person's other freezes. */
  others: DayRange[]
  save(freezes: DayRange[]): Promise<unknown>
}

export function FreezesSection({ person: { id, freezes } }: { person: Person }) {
  const gym = useGym()
  const today = useToday()
  const [adding, setAdding] = useState(false)
  function save(next: DayRange[]): Promise<unknown> {
    const latestFirst = [...next].sort((a, b) => daysBetween(a.from, b.from))
    // At the limit, the freezes that are longest over make room.
    const kept = latestFirst.filter(({ to }, index) => index < LIMITS.freezesPerPerson || to >= today)
    return gym.call(updatePerson, { params: { pid: id }, body: { freezes: kept } })
  }
  return (
    <Section
      title="Freezes"
      flush
      action={<Button label="Add freeze" variant="quiet" onPress={() => setAdding(true)} />}
    >
      {freezes.length === 0 && (
        <Row
          title="No freezes"
          subtitle="A freeze pauses entry for a holiday or an injury, and ends by itself."
        />
      )}
      {freezes.map((freeze, index) => (
        <FreezeRow
          key={index}
          freeze={freeze}
          today={today}
          others={freezes.filter((other) => other !== freeze)}
          save={save}
        />
      ))}
      {adding && <FreezeDialog today={today} others={freezes} save={save} onClose={() => setAdding(false)} />}
    </Section>
  )
}

function FreezeRow({ freeze: { from, to }, today, others, save }: Editing & { freeze: DayRange }) {
  const format = useFormat()
  const confirm = useConfirm()
  const title = `${format.day(from)} to ${format.day(to)}`
  const days = daysBetween(from, to) + 1
  const state = to < today ? 'Over' : from > today ? 'Planned' : 'Running'
  // The days already spent frozen stay on record.
  const spent = from < today ? [{ from, to: addDays(today, -1) }] : []
  const verb = spent.length > 0 ? 'End now' : 'Remove'
  const end = useAction(async () => {
    const freed = `They can come in again ${state === 'Planned' ? 'on those days' : 'from today'}.`
    const message = others.some((other) => other.to >= today) ? `${freed} Their other freezes stay.` : freed
    if (await confirm({ title, message, confirmLabel: verb })) await save([...others, ...spent])
  })
  return (
    <Row
      title={title}
      subtitle={`${state} · ${days} ${days === 1 ? 'day' : 'days'}`}
      trailing={state !== 'Over' && <Button label={verb} variant="quiet" {...end} />}
    />
  )
}

function FreezeDialog({ today, others, save, onClose }: Editing & { onClose(): void }) {
  const apartFromOthers = dayRange.refine(
    ({ from, to }) => others.every((other) => other.to < from || to < other.from),
    {
      path: ['to'],
      error: 'These days overlap another freeze',
    },
  )
  const form = useForm(apartFromOthers, { from: today, to: addDays(today, 13) })
  return (
    <Dialog title="Add freeze" onClose={onClose}>
      <Form
        form={form}
        onSubmit={(freeze) => save([...others, freeze]).then(onClose)}
        submitLabel="Freeze"
        guard={false}
      >
        <DateField control={form.control} name="from" label="First day" />
        <DateField
          control={form.control}
          name="to"
          label="Last day"
          hint="They can come in again the day after. The membership’s end date stays as it is."
        />
      </Form>
    </Dialog>
  )
}
