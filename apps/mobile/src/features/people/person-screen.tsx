import { getPersonHistory } from '@gym/domain/api/people'
import type { Person } from '@gym/domain/api/records'
import { can } from '@gym/domain/permissions'
import { freezeOn } from '@gym/domain/person'
import Pencil from 'lucide-react-native/icons/pencil'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import { useNavigate, useParams } from '../../navigation/routes'
import { useFormat } from '../../state/format'
import { useServerPages } from '../../state/queries'
import { useToday } from '../../state/today'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { Chip } from '../../ui/chip'
import { Columns } from '../../ui/columns'
import { Facts } from '../../ui/facts'
import { QueryState } from '../../ui/query-state'
import { Row } from '../../ui/row'
import { Section } from '../../ui/section'
import { Inline, Stack } from '../../ui/stack'
import { MainButton } from '../../ui/title-buttons'
import { FreezesSection } from '../freezes/freezes-section'
import { describeScan } from '../pass/describe-scan'
import { PersonPhoto } from '../photos/person-photo'
import { AccountSection } from './account-section'
import { ROLE_LABELS } from './labels'
import { MembershipSection } from './membership-section'
import { PassSection } from './pass-section'
import { PersonPage } from './person-page'
import { StatusChip } from './status-chip'
import { usePerson } from './use-person'

export function PersonScreen() {
  const { id } = useParams('Person')
  const navigation = useNavigate()
  const edit = (
    <MainButton label="Edit" icon={Pencil} onPress={() => navigation.navigate('EditPerson', { id })} />
  )
  const showHours = (): void =>
    navigation.popTo('Tabs', { screen: 'Reports', params: { report: 'hours', per: 'shift', personId: id } })
  return (
    <PersonPage id={id} actions={edit}>
      {(person) => (
        <Columns>
          <Stack gap="xl">
            <Details person={person} />
            <PassSection person={person} />
            <MembershipSection person={person} />
            {person.authUid ? <AccountSection person={person} /> : null}
          </Stack>
          <Stack gap="xl">
            <FreezesSection person={person} />
            <Section
              title="History"
              flush
              action={
                can(person.role, 'scan') && <Button label="Show hours" variant="quiet" onPress={showHours} />
              }
            >
              <History pid={id} />
            </Section>
          </Stack>
        </Columns>
      )}
    </PersonPage>
  )
}

function Details({ person }: { person: Person }) {
  const format = useFormat()
  const freeze = freezeOn(person, useToday())
  const guardian = usePerson(person.guardianId).data
  return (
    <Stack gap="md">
      <PersonPhoto person={person}>
        <Inline wrap>
          <Chip label={ROLE_LABELS[person.role]} />
          <StatusChip person={person} />
        </Inline>
      </PersonPhoto>
      <Facts
        facts={{
          'Membership ends': person.membershipEndsOn ? format.day(person.membershipEndsOn) : 'Never',
          'Frozen until': freeze && format.day(freeze.to),
          Account: person.authUid ? 'Joined' : 'Not joined yet',
          'E-mail': person.email,
          Phone: person.phone,
          'Member id': person.memberId,
          'Key tag': person.tag,
          Guardian: guardian?.name,
        }}
      />
      {person.note ? <Banner icon={StickyNote} message="Note" detail={person.note} /> : null}
    </Stack>
  )
}

function History({ pid }: { pid: string }) {
  const format = useFormat()
  const pages = useServerPages(['history', pid], ({ call }, after) =>
    call(getPersonHistory, { params: { pid }, query: { after } }),
  )
  return (
    <QueryState query={pages}>
      {(scans) => (
        <>
          {scans.length === 0 && (
            <Row title="No scans yet" subtitle="Visits appear here once they are scanned." />
          )}
          {scans.map((scan) => (
            <Row key={scan.id} {...describeScan(scan, format)} />
          ))}
          {pages.hasNextPage && (
            <Button
              label="Show older"
              variant="quiet"
              busy={pages.isFetchingNextPage}
              onPress={() => pages.fetchNextPage()}
            />
          )}
        </>
      )}
    </QueryState>
  )
}
