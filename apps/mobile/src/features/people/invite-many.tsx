import { getOffers } from '@gym/domain/api/auth'
import { exportInvites, mailInvites } from '@gym/domain/api/bulk'
import { listOpenInvites } from '@gym/domain/api/invites'
import type { Person } from '@gym/domain/api/records'
import { LIMITS } from '@gym/domain/limits'
import { canBeInvited } from '@gym/domain/person'
import { MINUTE } from '@gym/domain/time'
import { useState } from 'react'
import { useAction } from '../../state/action'
import { csvDecimal, useDownload } from '../../state/download'
import { useGym } from '../../state/gym'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { useConfirm } from '../../ui/confirm'
import { Dialog } from '../../ui/dialog'
import { Progress } from '../../ui/progress'
import { Text } from '../../ui/text'
import { countPeople } from './labels'

interface Invitees {
  people: Person[]
  canMail: boolean
}

export function InviteManyButton({ personIds }: { personIds: string[] }) {
  const gym = useGym()
  const [invitees, setInvitees] = useState<Invitees | null>(null)
  const open = useAction(async () =>
    setInvitees({
      people: (await gym.people.byIds(personIds)).filter(canBeInvited),
      canMail: (await gym.call(getOffers)).mail,
    }),
  )
  return (
    <>
      <Button label="Invite" {...open} />
      {invitees && <InviteDialog {...invitees} onClose={() => setInvitees(null)} />}
    </>
  )
}

/** A new link replaces the last, so whoever has been mailed theirs is left out of what follows. */
function InviteDialog({ people, canMail, onClose }: Invitees & { onClose(): void }) {
  const gym = useGym()
  const confirm = useConfirm()
  const download = useDownload()
  const [sent, setSent] = useState<ReadonlySet<string>>(new Set())
  const [refused, setRefused] = useState(0)
  const left = people.filter(({ id }) => !sent.has(id))
  const mailable = canMail ? left.filter(({ email }) => email).map(({ id }) => id) : []

  /** Asks the server each time: the earlier links may be from another day, or from another owner. */
  async function mayReplaceLinks(ids: string[]): Promise<boolean> {
    const open = new Set((await gym.call(listOpenInvites)).personIds)
    const count = ids.filter((id) => open.has(id)).length
    if (count === 0) return true
    return confirm({
      title: `Replace the links of ${countPeople(count)}?`,
      message: 'The links that were saved or sent for them before stop working. They will need the new ones.',
      confirmLabel: 'Replace links',
      danger: true,
    })
  }

  const mail = useAction(async () => {
    if (!(await mayReplaceLinks(mailable))) return
    setRefused(0)
    for (let start = 0; start < mailable.length; start += LIMITS.lettersPerRequest) {
      const personIds = mailable.slice(start, start + LIMITS.lettersPerRequest)
      const { sentTo } = await gym.call(mailInvites, { body: { personIds }, timeout: 5 * MINUTE })
      setSent((before) => new Set([...before, ...sentTo]))
      setRefused((before) => before + personIds.length - sentTo.length)
    }
  })
  const save = useAction(async () => {
    const personIds = left.map(({ id }) => id)
    if (!(await mayReplaceLinks(personIds))) return
    await download('invitations.csv', exportInvites, { body: { personIds, decimal: csvDecimal() } })
  })

  return (
    <Dialog
      title={`Invite ${countPeople(people.length)}`}
      onClose={onClose}
      actions={
        <>
          {left.length > 0 && (
            <Button
              label={sent.size > 0 ? `Save links for the other ${left.length}` : 'Save links'}
              variant={mailable.length > 0 ? 'secondary' : 'primary'}
              disabled={mail.busy}
              {...save}
            />
          )}
          {mailable.length > 0 && (
            <Button label={`E-mail ${countPeople(mailable.length)}`} variant="primary" {...mail} />
          )}
        </>
      }
    >
      <Text>
        Each gets a link that works once, for 14 days. People with an account or a guardian need none, and
        expired people are left out.
      </Text>
      {(mail.busy || sent.size > 0) && (
        <Progress
          label={`Sent to ${countPeople(sent.size)}`}
          value={sent.size}
          max={sent.size + mailable.length}
        />
      )}
      {refused > 0 && (
        <Banner
          tone="warn"
          message={`The mail server did not take the e-mail for ${countPeople(refused)}.`}
        />
      )}
    </Dialog>
  )
}
