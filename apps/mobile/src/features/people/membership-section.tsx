import { deletePerson, updatePerson } from '@gym/domain/api/people'
import type { Person } from '@gym/domain/api/records'
import { isClockedIn } from '@gym/domain/clock-state'
import { extended } from '@gym/domain/extend'
import { can } from '@gym/domain/permissions'
import { hasEnded } from '@gym/domain/person'
import { useNavigate } from '../../navigation/routes'
import { useAction } from '../../state/action'
import { useGym } from '../../state/gym'
import { useToday } from '../../state/today'
import { Button } from '../../ui/button'
import { Grid } from '../../ui/columns'
import { useConfirm } from '../../ui/confirm'
import { Section } from '../../ui/section'
import { useToast } from '../../ui/toast'
import { ExtendButton } from './extend-button'
import { ReactivateButton } from './reactivate-button'

const WHEN_A_MEMBER_GOES = 'They are refused at the door until you make them active again.'
const WHEN_STAFF_GO =
  'They can no longer come in, scan or clock hours. Passes in the app are replaced by themselves, and members’ printed cards keep working.'

export function MembershipSection({ person }: { person: Person }) {
  const { id, name, role, status } = person
  const gym = useGym()
  const today = useToday()
  const navigation = useNavigate()
  const confirm = useConfirm()
  const toast = useToast()
  const params = { pid: id }
  const canBeExtended = extended(person, { months: 1, days: 0 }, today) !== person
  // An end date never locks an owner out.
  const hasLeft = status !== 'active' || (role !== 'owner' && hasEnded(person, today))

  const deactivate = useAction(async () => {
    const isAtWork = isClockedIn(await gym.scans.clockOf(person), gym.now())
    const message = [
      can(role, 'scan') && person.authUid ? WHEN_STAFF_GO : WHEN_A_MEMBER_GOES,
      ...(isAtWork ? ['They are still clocked in: end that shift under Show hours.'] : []),
    ].join('\n\n')
    if (await confirm({ title: `Deactivate ${name}?`, message, confirmLabel: 'Deactivate', danger: true }))
      await gym.call(updatePerson, { params, body: { status: 'suspended' } })
  })
  const erase = useAction(async () => {
    const message =
      'Their details are erased for good. Their visits and hours stay in the totals, without a name.'
    if (!(await confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', danger: true }))) return
    await gym.call(deletePerson, { params })
    navigation.goBack()
    toast(`${name} was deleted.`)
  })

  return (
    <Section title="Membership">
      <Grid pairs>
        {canBeExtended && <ExtendButton personIds={[id]} only={person} />}
        {hasLeft && <ReactivateButton person={person} />}
        {hasLeft ? (
          <Button label="Delete" variant="danger" {...erase} />
        ) : (
          <Button label="Deactivate" {...deactivate} />
        )}
      </Grid>
    </Section>
  )
}
