import { extendMemberships } from '@gym/domain/api/bulk'
import { useState } from 'react'
import { useAction } from '../../state/action'
import { useGym } from '../../state/gym'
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

export function ExtendButton({ personIds }: { personIds: string[] }) {
  const gym = useGym()
  const toast = useToast()
  const [length, setLength] = useState<(typeof LENGTHS)[number]['value'] | null>(null)
  const extend = useAction(async () => {
    const { changed } = await gym.call(extendMemberships, { body: { personIds, ...length } })
    setLength(null)
    toast(`Extended for ${countPeople(changed)}.`)
  })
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
            hint="A membership that has run out starts again today. One without an end date stays so."
            options={LENGTHS}
            value={length}
            onChange={setLength}
          />
        </Dialog>
      )}
    </>
  )
}
