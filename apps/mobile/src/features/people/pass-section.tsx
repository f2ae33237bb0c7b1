import { invitePerson, reissuePass, sendPassImage } from '@gym/domain/api/people'
import type { Person } from '@gym/domain/api/records'
import { useState } from 'react'
import { useAction } from '../../state/action'
import { useDownload } from '../../state/download'
import { useGym } from '../../state/gym'
import { Button } from '../../ui/button'
import { Grid } from '../../ui/columns'
import { useConfirm, type Question } from '../../ui/confirm'
import { Section } from '../../ui/section'
import { space } from '../../ui/theme'
import { useToast } from '../../ui/toast'
import { InvitationDialog } from './invitation-dialog'
import { PrintCardsButton } from './print-cards'

export function PassSection({ person: { id, name, authUid, tag } }: { person: Person }) {
  const gym = useGym()
  const confirm = useConfirm()
  const download = useDownload()
  const toast = useToast()
  const [link, setLink] = useState<string | null>(null)
  const params = { pid: id }
  async function replacePass(lostPhone: boolean, question: Question): Promise<void> {
    if (!(await confirm({ ...question, danger: true }))) return
    await gym.call(reissuePass, { params, body: { lostPhone } })
    toast('The pass was reissued.')
  }

  const invite = useAction(async () => setLink((await gym.call(invitePerson, { params })).url))
  const sendImage = useAction(() => download('pass.png', sendPassImage, { params, body: {} }))
  const reissue = useAction(() =>
    replacePass(false, {
      title: 'Reissue this code?',
      message: `The old code${tag ? ' and their key tag stop' : ' stops'} working. ${authUid ? 'Their app shows the new one.' : 'Print or send the new one.'}`,
      confirmLabel: 'Reissue',
    }),
  )
  const lostPhone = useAction(() =>
    replacePass(true, {
      title: 'Phone lost?',
      message:
        'Their devices are signed out, and the old code stops working. They get the new one by signing in again.',
      confirmLabel: 'Sign out and reissue',
    }),
  )

  return (
    <Section title="Pass">
      <Grid pairs>
        {authUid ? <Button label="Lost phone" {...lostPhone} /> : <Button label="Invite" {...invite} />}
        <PrintCardsButton label="Print pass" personIds={[id]} />
        <Button label="Pass as image" {...sendImage} style={{ paddingHorizontal: space.sm }} />
        <Button label="Reissue code" {...reissue} />
      </Grid>
      {link && <InvitationDialog name={name} link={link} onClose={() => setLink(null)} />}
    </Section>
  )
}
