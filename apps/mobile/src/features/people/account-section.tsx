import { getLinkedAccount, unlinkAccount } from '@gym/domain/api/invites'
import type { Person } from '@gym/domain/api/records'
import { can } from '@gym/domain/permissions'
import { useAction } from '../../state/action'
import { useFormat } from '../../state/format'
import { useGym, useGymState } from '../../state/gym'
import { useServerQuery } from '../../state/queries'
import { Button } from '../../ui/button'
import { paragraphs, useConfirm } from '../../ui/confirm'
import { Facts } from '../../ui/facts'
import { QueryState } from '../../ui/query-state'
import { Section } from '../../ui/section'
import { useToast } from '../../ui/toast'

/** The account that joined as this person, which may be the wrong one: whoever has a link can use it. */
export function AccountSection({ person }: { person: Person }) {
  const gym = useGym()
  const { me } = useGymState()
  const format = useFormat()
  const confirm = useConfirm()
  const toast = useToast()
  const params = { pid: person.id }
  const linked = useServerQuery(['account', person.id, person.authUid], ({ call }) =>
    call(getLinkedAccount, { params }),
  )
  const account = linked.data?.account

  const unlink = useAction(async () => {
    const message = paragraphs(
      `That account loses the gym. ${person.name} keeps their membership and history, and can be invited again.`,
      'Their pass and their children’s are reissued, so the old ones stop working, on printed cards too.',
      can(person.role, 'scan') ? 'If that account could scan, the gym also gets a new key.' : null,
    )
    const title = `Unlink ${account?.email ?? account?.name}?`
    if (!(await confirm({ title, message, confirmLabel: 'Unlink and reissue', danger: true }))) return
    await gym.call(unlinkAccount, { params })
    toast('The account was unlinked.')
  })

  return (
    <Section
      title="Account"
      flush
      action={account && person.id !== me.id && <Button label="Unlink" variant="quiet" {...unlink} />}
    >
      <QueryState query={linked}>
        {() => (
          <Facts
            facts={{
              'Joined as': account?.email ?? account?.name,
              'Joined on': account?.joinedAt && format.dateTime(account.joinedAt),
            }}
          />
        )}
      </QueryState>
    </Section>
  )
}
