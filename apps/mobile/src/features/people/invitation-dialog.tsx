import { shareLink } from '../../platform/share'
import { useAction } from '../../state/action'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { QrCode } from '../../ui/qr-code'
import { Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'

export function InvitationDialog({ name, link, onClose }: { name: string; link: string; onClose(): void }) {
  const toast = useToast()
  const share = useAction(async () => (await shareLink(link)) === 'copied' && toast('Link copied.'))
  // The server speaks plain HTTP on loopback only.
  const isLocal = link.startsWith('http:')
  return (
    <Dialog
      title={`Invite ${name}`}
      onClose={onClose}
      actions={<Button label="Share link" variant="primary" {...share} />}
    >
      <Text>Send them this link, or let them scan it. It works once, for 14 days.</Text>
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
