import { exportHours, getHours } from '@gym/domain/api/shifts'
import { monthOf } from '@gym/domain/days'
import { DELETED_PERSON } from '@gym/domain/messages'
import { formatMinutes } from '@gym/domain/shifts'
import { useMutation } from '@tanstack/react-query'
import Clock from 'lucide-react-native/icons/clock'
import Download from 'lucide-react-native/icons/download'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { View } from 'react-native'
import { saveDownload } from '../../platform/files'
import { useGym, useGymState } from '../../state/gym'
import { useLocalQuery, useServerQuery } from '../../state/queries'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { DatePicker } from '../../ui/date-picker'
import { EmptyState } from '../../ui/empty-state'
import { describeFailure } from '../../ui/failure'
import { QueryState } from '../../ui/query-state'
import { Section } from '../../ui/section'
import { Inline } from '../../ui/stack'
import { Text } from '../../ui/text'
import { ShiftRow } from '../shifts/shift-row'
import { CorrectionDialog, type Correcting } from './correction-dialog'

const PAID_ROLES = ['staff', 'trainer', 'owner'] as const

export function HoursReport() {
  const gym = useGym()
  const { calendar } = useGymState()
  const [range, setRange] = useState(() => monthOf(calendar.dayOf(gym.now())))
  const [correcting, setCorrecting] = useState<Correcting | null>(null)
  const report = useServerQuery(['hours', range], ({ call }) => call(getHours, { query: range }))
  const staff = useLocalQuery(['staff'], async ({ people }) => {
    const found = await Promise.all(PAID_ROLES.map((role) => people.search({ role }, { limit: 1000 })))
    return found.flat().map(({ id, name }) => ({ value: id, label: name }))
  })
  const download = useMutation({
    async mutationFn(per: 'shift' | 'person') {
      const { url, headers } = await gym.authorise(exportHours, { query: { ...range, per } })
      await saveDownload({ url, headers, fileName: `hours-per-${per}-${range.from}-to-${range.to}.csv` })
    },
  })

  return (
    <>
      <Inline align="flex-start">
        {(['from', 'to'] as const).map((end) => (
          <View key={end} style={{ flex: 1, maxWidth: 220 }}>
            <DatePicker
              label={end === 'from' ? 'From' : 'To'}
              value={range[end]}
              onChange={(day) => day && setRange({ ...range, [end]: day })}
            />
          </View>
        ))}
      </Inline>
      <Inline wrap>
        <Button
          label="Export totals"
          icon={Download}
          variant="primary"
          onPress={() => download.mutate('person')}
        />
        <Button label="Export shifts" icon={Download} onPress={() => download.mutate('shift')} />
        <Button label="Add shift" icon={Plus} onPress={() => setCorrecting({ personId: '' })} />
      </Inline>
      {download.error && <Banner tone="bad" message={describeFailure(download.error).message} />}
      <QueryState query={report}>
        {({ people }) =>
          people.length === 0 ? (
            <EmptyState
              icon={Clock}
              title="No shifts on these days"
              message="Staff clock in from the Shift tab, or by scanning their pass in Shift mode."
            />
          ) : (
            people.map(({ personId, name, minutes, shifts }) => (
              <Section
                key={personId ?? shifts[0]?.id}
                title={name ?? DELETED_PERSON}
                flush
                action={<Text variant="heading">{formatMinutes(minutes)}</Text>}
              >
                {shifts.map((shift) => (
                  <ShiftRow
                    key={shift.id}
                    shift={shift}
                    onPress={personId ? () => setCorrecting({ personId, shift }) : undefined}
                  />
                ))}
              </Section>
            ))
          )
        }
      </QueryState>
      {correcting && (
        <CorrectionDialog {...correcting} staff={staff.data ?? []} onClose={() => setCorrecting(null)} />
      )}
    </>
  )
}
