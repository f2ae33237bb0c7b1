import type { PeopleFilter } from '@gym/client/gym/people-cache'
import { printCards, type Paper } from '@gym/domain/api/bulk'
import { useState } from 'react'
import { useAction } from '../../state/action'
import { useDownload } from '../../state/download'
import { useGym, useGymState } from '../../state/gym'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { Segmented } from '../../ui/segmented'
import { Text } from '../../ui/text'
import { countPeople } from './labels'

const PAPERS = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
] as const

export function PrintCardsButton({ label, personIds }: { label: string; personIds: string[] }) {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button label={label} onPress={() => setOpen(true)} />
      {open && <PrintDialog personIds={personIds} onClose={() => setOpen(false)} />}
    </>
  )
}

/** For passes that a replaced key made. */
export function RenewPassesButton({ filter }: { filter: PeopleFilter }) {
  const { people } = useGym()
  const [personIds, setPersonIds] = useState<string[] | null>(null)
  return (
    <>
      <Button label="Reissue and print" {...useAction(async () => setPersonIds(await people.ids(filter)))} />
      {personIds && <PrintDialog renew personIds={personIds} onClose={() => setPersonIds(null)} />}
    </>
  )
}

function PrintDialog({
  personIds,
  renew,
  onClose,
}: {
  personIds: string[]
  renew?: boolean
  onClose(): void
}) {
  const download = useDownload()
  const { timeZone } = useGymState().gym
  const [paper, setPaper] = useState<Paper>(/^(America|US|Canada)\//.test(timeZone) ? 'letter' : 'a4')
  const save = useAction(async () => {
    await download('passes.pdf', printCards, { body: { personIds, paper, renew } })
    onClose()
  })
  return (
    <Dialog
      title={`Cards for ${countPeople(personIds.length)}`}
      onClose={onClose}
      actions={
        <Button
          label={renew ? 'Reissue and save PDF' : 'Save PDF'}
          variant={renew ? 'danger' : 'primary'}
          {...save}
        />
      }
    >
      <Text>
        {renew
          ? 'Their present cards stop working, so have the new ones ready at the desk. Key tags keep working.'
          : 'Each is the size of a bank card. Print at 100%, and cut along the marks.'}
      </Text>
      <Segmented label="Paper" options={PAPERS} value={paper} onChange={setPaper} />
    </Dialog>
  )
}
