import { getPersonHistory } from '@gym/domain/api/people'
import { useParams } from '../../navigation/routes'
import { useFormat } from '../../state/format'
import { useLocalQuery, useServerPages } from '../../state/queries'
import { Button } from '../../ui/button'
import { Facts } from '../../ui/facts'
import { QueryState } from '../../ui/query-state'
import { Row } from '../../ui/row'
import { Section } from '../../ui/section'
import { Text } from '../../ui/text'
import { FreezesSection } from '../freezes/freezes-section'
import { describeScan } from '../pass/describe-scan'
import { PersonPhoto } from '../photos/person-photo'
import { ROLE_LABELS } from './labels'
import { PersonActions } from './person-actions'
import { PersonPage } from './person-page'

export function PersonScreen() {
  const { id } = useParams('Person')
  const format = useFormat()
  return (
    <PersonPage id={id}>
      {(person) => (
        <>
          <PersonPhoto person={person} />
          <Facts
            facts={{
              Role: ROLE_LABELS[person.role],
              'Membership ends': person.membershipEndsOn ? format.day(person.membershipEndsOn) : 'Never',
              Account: person.authUid ? 'Joined' : 'Not joined yet',
              'E-mail': person.email,
              Phone: person.phone,
              'Member id': person.memberId,
              'Key tag': person.tag,
              Guardian: person.guardianId && <Name id={person.guardianId} />,
              Note: person.note,
            }}
          />
          <PersonActions person={person} />
          <FreezesSection person={person} />
          <Section title="History" flush>
            <History pid={id} />
          </Section>
        </>
      )}
    </PersonPage>
  )
}

function Name({ id }: { id: string }) {
  return <Text>{useLocalQuery(['person', id], ({ people }) => people.byId(id)).data?.name}</Text>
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
