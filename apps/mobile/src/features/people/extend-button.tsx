import { extendMemberships } from '@gym/domain/api/bulk'
import { extended } from '@gym/domain/extend'
import type { Standing } from '@gym/domain/person'
import { useState } from 'react'
import { useAction } from '../../state/action'
import { useFormat } from '../../state/format'
import { useGym } from '../../state/gym'
import { useToday } from '../../state/today'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { Select } from '../../ui/select'
import { useToast } from '../../ui/toast'
import { countPeople } from './labels'

const LENGTHS = [
  { label: '1 week', value: { days: 7 } },
  { label: '2 weeks', value: { days: 14 } },
  { label: '1 month', value: { months: 1 } },
  { label: '3 months', value: { months: 3 } },
  { label: '6 months', value: { months: 6 } },
  { label: '1 year', value: { months: 12 } },
]

const FOR_MANY =
  'It adds to each end date, or starts today if that has passed. Expired members become active. One without an end date stays so.'

/** With `only`, the one person's new end is shown beforehand. */
export function ExtendButton({ personIds, only }: { personIds: string[]; only?: Standing }) {
  const gym = useGym()
  const format = useFormat()
  const today = useToday()
  const toast = useToast()
  const [length, setLength] = useState<(typeof LENGTHS)[number]['value'] | null>(null)
  const extend = useAction(async () => {
    const { changed } = await gym.call(extendMemberships, { body: { personIds, ...length } })
    setLength(null)
    toast(`Extended for ${countPeople(changed)}.`)
  })
  function foretell(person: Standing): string {
    const { status, membershipEndsOn } = extended(person, { months: 0, days: 0, ...length }, today)
    const end = membershipEndsOn ? `Ends ${format.day(membershipEndsOn)}.` : 'Never ends.'
    return status === 'suspended' ? `${end} They stay suspended.` : end
  }
  return (
    <>
      <Button label="Extend" onPress={() => setLength(LENGTHS[2]!.value)} />
      {length && (
        <Dialog
          title={`Extend for ${countPeople(personIds.length)}`}
          onClose={() => setLength(null)}
          actions={<Button label="Extend" variant="primary" {...extend} />}
        >
          <Select
            label="By"
            hint={only ? foretell(only) : FOR_MANY}
            options={LENGTHS}
            value={length}
            onChange={setLength}
          />
        </Dialog>
      )}
    </>
  )
}
