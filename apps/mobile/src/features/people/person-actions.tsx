import { deletePerson, invitePerson, reissuePass, sendPassImage, updatePerson } from '@gym/domain/api/people'
import type { Person } from '@gym/domain/api/records'
import { useState } from 'react'
import { useNavigate } from '../../navigation/routes'
import { shareLink } from '../../platform/share'
import { useAction } from '../../state/action'
import { useDownload } from '../../state/download'
import { useGym } from '../../state/gym'
import { Button } from '../../ui/button'
import { Grid } from '../../ui/columns'
import { useConfirm } from '../../ui/confirm'
import { Dialog } from '../../ui/dialog'
import { QrCode } from '../../ui/qr-code'
import { Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'
import { PrintCardsButton } from './print-cards'

export function PersonActions({ person: { id, name, status, authUid, tag } }: { person: Person }) {
  const gym = useGym()
  const navigation = useNavigate()
  const confirm = useConfirm()
  const download = useDownload()
  const toast = useToast()
  const [link, setLink] = useState<string | null>(null)
  const params = { pid: id }
  const asking = (verb: string, title: string, message: string, work: () => Promise<unknown>) => async () =>
    (await confirm({ title, message, confirmLabel: verb, danger: true })) && work()
  const replacePass = (lostPhone: boolean) => () =>
    gym.call(reissuePass, { params, body: { lostPhone } }).then(() => toast('The pass was reissued.'))

  const invite = useAction(async () => setLink((await gym.call(invitePerson, { params })).url))
  const share = useAction(async () => link && (await shareLink(link)) === 'copied' && toast('Link copied.'))
  const sendImage = useAction(() => download('pass.png', sendPassImage, { params, body: {} }))
  const reissue = useAction(
    asking(
      'Reissue',
      'Reissue this code?',
      `The old code${tag ? ' and their key tag stop' : ' stops'} working. Their app shows the new one.`,
      replacePass(false),
    ),
  )
  const lostPhone = useAction(
    asking(
      'Sign out and reissue',
      'Phone lost?',
      'Their devices are signed out, and the old code stops working.',
      replacePass(true),
    ),
  )
  const deactivate = useAction(
    asking(
      'Deactivate',
      `Deactivate ${name}?`,
      'They are refused at the door until you make them active again.',
      () => gym.call(updatePerson, { params, body: { status: 'suspended' } }),
    ),
  )
  const erase = useAction(
    asking(
      'Delete',
      `Delete ${name}?`,
      'Their details are erased for good. Their visits and hours stay in the totals.',
      () => gym.call(deletePerson, { params }).then(() => navigation.goBack()),
    ),
  )

  return (
    <>
      <Grid>
        <Button label="Edit" variant="primary" onPress={() => navigation.navigate('EditPerson', { id })} />
        {authUid ? <Button label="Lost phone" {...lostPhone} /> : <Button label="Invite" {...invite} />}
        <PrintCardsButton label="Print pass" personIds={[id]} />
        <Button label="Pass as image" {...sendImage} />
        <Button label="Reissue code" {...reissue} />
        {status === 'active' ? (
          <Button label="Deactivate" {...deactivate} />
        ) : (
          <Button label="Delete" variant="danger" {...erase} />
        )}
      </Grid>
      {link && (
        <Dialog
          title={`Invite ${name}`}
          onClose={() => setLink(null)}
          actions={<Button label="Share link" variant="primary" {...share} />}
        >
          <Stack align="center">
            <Text>Send them this link, or let them scan it. It works once, for 14 days.</Text>
            <QrCode value={link} label="Invitation" size={220} />
            <Text testID="invite-link" variant="small" selectable style={{ maxWidth: '100%' }}>
              {link}
            </Text>
          </Stack>
        </Dialog>
      )}
    </>
  )
}
