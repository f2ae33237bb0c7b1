import type { ResponseOf } from '@gym/domain/api/endpoint'
import type { invitePerson } from '@gym/domain/api/people'
import type { Person } from '@gym/domain/api/records'
import { statusOn } from '@gym/domain/person'
import { shareLink } from '../../platform/share'
import { useAction } from '../../state/action'
import { useToday } from '../../state/today'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { QrCode } from '../../ui/qr-code'
import { Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'
import { ReactivateButton } from './reactivate-button'

interface InvitationDialogProps {
  person: Person
  invitation: ResponseOf<typeof invitePerson>
  onClose(): void
}

export function InvitationDialog({
  person,
  invitation: { url: link, inactive },
  onClose,
}: InvitationDialogProps) {
  const status = statusOn(person, useToday())
  // The status is looked at too, since Reactivate changes it while this is open.
  const staysOut = inactive !== null && (status === 'expired' || status === 'suspended')
  const toast = useToast()
  const share = useAction(async () => (await shareLink(link)) === 'copied' && toast('Link copied.'))
  // The server speaks plain HTTP on loopback only.
  const isLocal = link.startsWith('http:')
  return (
    <Dialog
      title={`Invite ${person.name}`}
      onClose={onClose}
      actions={<Button label="Share link" variant="primary" {...share} />}
    >
      <Text>
        Send them this link, or let them scan it. It works once, for 14 days, and replaces any earlier link.
      </Text>
      {staysOut && (
        <Banner
          tone="warn"
          message={`Their pass will be refused while they are ${status}.`}
          action={<ReactivateButton person={person} />}
        />
      )}
      {isLocal && (
        <Banner
          tone="warn"
          message="It opens on this computer only."
          detail="Phones reach the server once it has an https address. Printed passes work already."
        />
      )}
      <Stack align="center">
        <QrCode value={link} label="Invitation" size={220} />
      </Stack>
      <Text testID="invite-link" variant="small" selectable>
        {link}
      </Text>
    </Dialog>
  )
}
