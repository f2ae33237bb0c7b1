import type { Dashboard } from '@gym/domain/api/check-ins'
import { addDays, type Day } from '@gym/domain/days'
import { DELETED_PERSON } from '@gym/domain/messages'
import { ENDING_SOON_DAYS } from '@gym/domain/person'
import { formatMinutes } from '@gym/domain/shifts'
import { useNavigate } from '../../navigation/routes'
import { useFormat } from '../../state/format'
import { useLocalQuery } from '../../state/queries'
import { Button } from '../../ui/button'
import { Chart } from '../../ui/chart'
import { Row } from '../../ui/row'
import { Section } from '../../ui/section'
import { uncheckedNote } from '../shifts/unchecked-note'
import { openingHours } from './opening-hours'

const joined = (...parts: (string | null | undefined)[]): string | undefined =>
  parts.filter(Boolean).join(' · ') || undefined

export function StaffHours({ hours }: Pick<Dashboard, 'hours'>) {
  const format = useFormat()
  const navigation = useNavigate()
  const total = (of: 'minutes' | 'uncheckedMinutes'): number => hours.reduce((sum, each) => sum + each[of], 0)
  return (
    <Section
      title="Staff hours this week"
      flush
      aside={joined(formatMinutes(total('minutes')), uncheckedNote(total('uncheckedMinutes')))}
    >
      {hours.length === 0 && <Row title="No shifts yet" subtitle="Staff clock in from the Shift tab." />}
      {hours.map(({ personId, name, minutes, uncheckedMinutes, openSince }, index) => (
        <Row
          key={personId ?? index}
          title={name ?? DELETED_PERSON}
          subtitle={joined(
            openSince && `In since ${format.time(openSince)}`,
            uncheckedNote(uncheckedMinutes),
          )}
          value={formatMinutes(minutes)}
          onPress={() =>
            navigation.navigate('Reports', {
              report: 'hours',
              period: 'week',
              per: 'shift',
              personId: personId ?? undefined,
            })
          }
        />
      ))}
    </Section>
  )
}

export function BusiestSessions({ when, busiest, attendance }: Dashboard['day'] & { when: string }) {
  const format = useFormat()
  const navigation = useNavigate()
  return (
    <Section title={`Busiest sessions ${when.toLowerCase()}`} flush aside={`${attendance} attended`}>
      {busiest.length === 0 && (
        <Row title="None yet" subtitle="A session appears once someone is scanned into it." />
      )}
      {busiest.map(({ id, title, trainer, startsAt, attended, places }) => (
        <Row
          key={id}
          title={title}
          subtitle={`${format.dateTime(startsAt)} · ${trainer ?? DELETED_PERSON}`}
          value={`${attended} of ${places}`}
          onPress={() => navigation.navigate('Reports', { report: 'attendance', sessionId: id })}
        />
      ))}
    </Section>
  )
}

export function BusyHours({ heat, weekStart }: Pick<Dashboard, 'heat'> & { weekStart: Day }) {
  const format = useFormat()
  const hours = openingHours(heat)
  return (
    <Section title="Busy hours" aside="Last four weeks">
      <Chart
        label="Check-ins by weekday and hour"
        data={{
          kind: 'heatmap',
          rows: heat.map((_, index) => format.weekday(addDays(weekStart, index))),
          columns: hours.map((hour) => `${hour}:00`),
          values: heat.map((day) => hours.map((hour) => day[hour] ?? 0)),
        }}
      />
    </Section>
  )
}

const ENDING_SHOWN = 5

export function EndingMemberships() {
  const format = useFormat()
  const navigation = useNavigate()
  const { data } = useLocalQuery(['ending'], async ({ people }) => ({
    count: await people.count({ status: 'ending' }),
    soonest: await people.search({ status: 'ending' }, { limit: ENDING_SHOWN }),
  }))
  if (!data) return null
  return (
    <Section title="Memberships ending" flush aside={`Next ${ENDING_SOON_DAYS} days`}>
      {data.count === 0 && (
        <Row title="None" subtitle="Those with an end date appear here before it comes." />
      )}
      {data.soonest.map(({ id, name, membershipEndsOn }) => (
        <Row
          key={id}
          title={name}
          value={format.shortDay(membershipEndsOn!)}
          onPress={() => navigation.navigate('Person', { id })}
        />
      ))}
      {data.count > ENDING_SHOWN && (
        <Button
          label={`Show all ${data.count}`}
          variant="quiet"
          onPress={() => navigation.navigate('People', { status: 'ending' })}
        />
      )}
    </Section>
  )
}
