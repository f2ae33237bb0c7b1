import type { ResponseOf } from '@gym/domain/api/endpoint'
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

const paragraphs = (...texts: (string | null | undefined)[]): string => texts.filter(Boolean).join('\n\n')

export function PassSection({ person }: { person: Person }) {
  const { id, authUid, tag } = person
  const gym = useGym()
  const confirm = useConfirm()
  const download = useDownload()
  const toast = useToast()
  const [invitation, setInvitation] = useState<ResponseOf<typeof invitePerson> | null>(null)
  const params = { pid: id }
  async function replacePass(lostPhone: boolean, question: Question): Promise<void> {
    if (!(await confirm({ ...question, danger: true }))) return
    await gym.call(reissuePass, { params, body: { lostPhone } })
    toast('The pass was reissued.')
  }

  const invite = useAction(async () => setInvitation(await gym.call(invitePerson, { params })))
  const sendImage = useAction(() => download('pass.png', sendPassImage, { params, body: {} }))
  const reissue = useAction(() =>
    replacePass(false, {
      title: 'Reissue this code?',
      message: paragraphs(
        `The old code stops working. ${authUid ? 'Their app shows the new one.' : 'Print or send the new one.'}`,
        tag &&
          `Their key tag ${tag} is removed and stops working too. If they still have it, enter it again under Edit.`,
      ),
      confirmLabel: tag ? 'Reissue and remove tag' : 'Reissue',
    }),
  )
  const lostPhone = useAction(() =>
    replacePass(true, {
      title: 'Phone lost?',
      message: paragraphs(
        'Their devices are signed out, and the old code stops working, on a printed card too. They get the new one by signing in again.',
        tag && `Their key tag ${tag} keeps working. If it is lost too, use Reissue code as well.`,
      ),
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
      {invitation && (
        <InvitationDialog person={person} invitation={invitation} onClose={() => setInvitation(null)} />
      )}
    </Section>
  )
}
