import type { OwnScan } from '@gym/client/gym/scan-cache'
import { mayStartInstead } from '@gym/client/gym/starting-now'
import type { Person, Scan } from '@gym/domain/api/records'
import { METHOD_NAMES, OUTCOME_NAMES, REASON_MESSAGES } from '@gym/domain/messages'
import { HOUR } from '@gym/domain/time'
import { memo } from 'react'
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native'
import { useFormat, type Format } from '../../state/format'
import { useLocalQuery } from '../../state/queries'
import { Button } from '../../ui/button'
import { Row } from '../../ui/row'
import { Section } from '../../ui/section'
import { Tappable } from '../../ui/tappable'
import { filling, space, touchTarget } from '../../ui/theme'
import { useLayout } from '../../ui/use-layout'
import { useNow } from '../../ui/use-now'
import { Photo, usePhoto } from '../photos/photo'
import { DONE } from './describe-verdict'

const MOST_LISTED = 20
const LISTED_FOR = 12 * HOUR
const COUNTED = { entry: 'Checked in', session: 'Session', shift: 'Shift' }

/** What staff may do about a scan of someone known. */
export interface FollowUp {
  kind: 'undo' | 'letIn' | 'photo'
  scan: Scan
  person: Person
}

interface RecentScansProps {
  /** Left out of a kiosk, which may not send one. */
  takesPhotos: boolean
  onFollowUp(followUp: FollowUp): void
  onStartInstead(clockOutId: string): void
  style?: StyleProp<ViewStyle>
}

/** This device's last scans. */
export function RecentScans({ style, ...props }: RecentScansProps) {
  const format = useFormat()
  const now = useNow()
  const { data } = useLocalQuery(['recent scans'], async (gym) => {
    const scans = (await gym.scans.madeHere(MOST_LISTED)).map((scan) => ({
      ...scan,
      personId: scan.personId ?? gym.desk.claimedIn(scan.id),
    }))
    return { scans, people: await gym.people.byIds(scans.flatMap(({ personId }) => personId ?? [])) }
  })
  const rows = data?.scans
    .filter(({ scannedAt }) => Date.parse(scannedAt) > now - LISTED_FOR)
    .map((scan, index, scans) => ({
      scan,
      person: data.people.find(({ id }) => id === scan.personId),
      remedy: remedyFor(scan, scans.slice(0, index)),
      offersStart: mayStartInstead(scan, scans.slice(0, index), now),
    }))
  return (
    <Section title="Last scans" flush style={style}>
      <ScrollView
        role="group"
        aria-label="Last scans"
        tabIndex={0}
        nestedScrollEnabled
        style={{ ...filling, height: 96 }}
      >
        {rows?.length === 0 && (
          <Row title="No scans yet" subtitle="Use the camera, or a USB or Bluetooth scanner." />
        )}
        {rows?.map((row) => (
          <RecentScan key={row.scan.id} format={format} {...row} {...props} />
        ))}
      </ScrollView>
    </Section>
  )
}

function remedyFor({ personId, sessionId, mode, outcome }: Scan, later: Scan[]): 'undo' | 'letIn' | null {
  if (outcome === 'counted' || outcome === 'conflict') return 'undo'
  const isInSince = later.some(
    (other) => other.personId === personId && other.sessionId === sessionId && other.outcome === 'counted',
  )
  return outcome === 'refused' && mode !== 'shift' && !isInSince ? 'letIn' : null
}

interface RecentScanProps extends Omit<RecentScansProps, 'style'> {
  scan: OwnScan
  offersStart: boolean
  person: Person | undefined
  remedy: 'undo' | 'letIn' | null
  format: Format
}

const RecentScan = memo(function RecentScan({
  scan,
  person,
  remedy,
  offersStart,
  format,
  takesPhotos,
  onFollowUp,
  onStartInstead,
}: RecentScanProps) {
  const { scannedAt, outcome, reason, mode, method, direction } = scan
  const { wide } = useLayout()
  const photo = usePhoto(person ?? null)
  const follow = (kind: FollowUp['kind']) => () => person && onFollowUp({ kind, scan, person })
  const counted = direction ? DONE[direction] : COUNTED[mode]
  const what = outcome === 'counted' ? counted : reason ? REASON_MESSAGES[reason] : OUTCOME_NAMES[outcome]
  const picture = <Photo uri={photo} size={touchTarget} offersCamera={person && takesPhotos} />
  return (
    <Row
      title={person?.name ?? 'Unknown code'}
      subtitle={[format.time(scannedAt), what, ...(method === 'pass' ? [] : [METHOD_NAMES[method]])].join(
        ' · ',
      )}
      danger={outcome === 'refused'}
      leading={
        person && takesPhotos ? (
          <Tappable
            aria-label={`Photo of ${person.name}`}
            highlight={null}
            onPress={follow('photo')}
            style={beside}
          >
            {picture}
          </Tappable>
        ) : (
          <View style={beside}>{picture}</View>
        )
      }
      below={offersStart && <Button label="I am starting now" onPress={() => onStartInstead(scan.id)} />}
      trailing={
        person &&
        remedy && (
          <Button
            label={remedy === 'undo' ? 'Undo' : 'Let in anyway'}
            variant="quiet"
            onPress={follow(remedy)}
            style={!wide && twoLines}
          />
        )
      }
    />
  )
}, looksTheSame)

/** Each scan has the whole list read again, and changes one row of it. */
function looksTheSame(before: RecentScanProps, after: RecentScanProps): boolean {
  const looks = ({ scan, person, remedy, offersStart, format }: RecentScanProps) => [
    scan.outcome,
    person?.name,
    person?.photoVersion,
    remedy,
    offersStart,
    format,
  ]
  return looks(before).every((look, index) => look === looks(after)[index])
}

const beside = { marginRight: space.md }
const twoLines = { maxWidth: '34%' } as const
