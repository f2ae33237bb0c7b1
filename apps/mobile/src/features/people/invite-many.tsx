import { exportInvites } from '@gym/domain/api/bulk'
import { canBeInvited } from '@gym/domain/person'
import { useState } from 'react'
import { useAction } from '../../state/action'
import { csvDecimal, useDownload } from '../../state/download'
import { useGym } from '../../state/gym'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { Text } from '../../ui/text'
import { countPeople } from './labels'

export function InviteManyButton({ personIds }: { personIds: string[] }) {
  const { people } = useGym()
  const download = useDownload()
  const [invitees, setInvitees] = useState<string[] | null>(null)
  const open = useAction(async () =>
    setInvitees((await people.byIds(personIds)).filter(canBeInvited).map(({ id }) => id)),
  )
  const save = useAction(() =>
    download('invitations.csv', exportInvites, { body: { personIds: invitees!, decimal: csvDecimal() } }),
  )
  return (
    <>
      <Button label="Invite" {...open} />
      {invitees && (
        <Dialog
          title={`Invite ${countPeople(invitees.length)}`}
          onClose={() => setInvitees(null)}
          actions={invitees.length > 0 && <Button label="Save links" variant="primary" {...save} />}
        >
          <Text>
            Each gets a link that works once, for 14 days. People with an account or a guardian need none.
          </Text>
        </Dialog>
      )}
    </>
  )
}
