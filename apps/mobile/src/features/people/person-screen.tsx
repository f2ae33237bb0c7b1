import { getPersonHistory } from '@gym/domain/api/people'
import { useState } from 'react'
import { useParams } from '../../navigation/routes'
import { useFormat } from '../../state/format'
import { useServerQuery } from '../../state/queries'
import { Button } from '../../ui/button'
import { Facts } from '../../ui/facts'
import { QueryState } from '../../ui/query-state'
import { Row } from '../../ui/row'
import { Section } from '../../ui/section'
import { describeScan } from '../pass/describe-scan'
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
          <Facts
            facts={{
              Role: ROLE_LABELS[person.role],
              'Membership ends': person.membershipEndsOn ? format.day(person.membershipEndsOn) : 'Never',
              Account: person.authUid ? 'Joined' : 'Not joined yet',
              Note: person.note,
            }}
          />
          <PersonActions person={person} />
          <Section title="History" flush>
            <HistoryPage pid={id} />
          </Section>
        </>
      )}
    </PersonPage>
  )
}

function HistoryPage({ pid, after }: { pid: string; after?: string }) {
  const format = useFormat()
  const [expanded, setExpanded] = useState(false)
  const page = useServerQuery(['history', pid, after], ({ call }) =>
    call(getPersonHistory, { params: { pid }, query: { after } }),
  )
  return (
    <QueryState query={page}>
      {({ rows, next }) => (
        <>
          {rows.length === 0 && (
            <Row title="No scans yet" subtitle="Visits appear here once they are scanned." />
          )}
          {rows.map((scan) => (
            <Row key={scan.id} {...describeScan(scan, format)} />
          ))}
          {next &&
            (expanded ? (
              <HistoryPage pid={pid} after={next} />
            ) : (
              <Button label="Show older" variant="quiet" onPress={() => setExpanded(true)} />
            ))}
        </>
      )}
    </QueryState>
  )
}
