import type { Target } from '@gym/client/gym/desk'
import type { Mode } from '@gym/domain/scan'
import type { ReactNode } from 'react'
import { useNavigate, useParams } from '../../navigation/routes'
import { useDevice, useDeviceState } from '../../state/device'
import { useFormat } from '../../state/format'
import { useGym, useGymState } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { useToday } from '../../state/today'
import { Banner } from '../../ui/banner'
import { Segmented } from '../../ui/segmented'
import { describeFailure } from '../../ui/failure'
import { Select } from '../../ui/select'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'
import { arrivalsAt, takesScans } from '../sessions/arrivals'
import { turnout } from '../sessions/session-words'

const MODES = [
  { value: 'entry', label: 'Entry' },
  { value: 'session', label: 'Session' },
  { value: 'shift', label: 'Shift' },
] as const

/** What is being scanned into, and the controls that choose it. Session mode has no target until one is chosen. */
export function useTarget(): { target: Target | null; controls: ReactNode } {
  const navigation = useNavigate()
  const format = useFormat()
  const { calendar } = useGymState()
  const { id: gymId, now } = useGym()
  const device = useDevice()
  const toast = useToast()
  const today = useToday()
  const linkedId = useParams('Scanner')?.sessionId
  // The device remembers it, so that a reload or a restart does not turn punches into entries.
  const preference = `scanner mode ${gymId}`
  const { preferences } = useDeviceState()
  const chosen = MODES.find(({ value }) => value === preferences[preference])?.value ?? 'entry'
  const mode = linkedId ? 'session' : chosen

  const { data: listed } = useLocalQuery(
    ['sessions today', today],
    async (gym) => {
      const span = calendar.spanOf({ from: today, to: today })
      const sessions = (await gym.sessions.during(span)).filter(({ status }) => status !== 'cancelled')
      const linked =
        linkedId && !sessions.some(({ id }) => id === linkedId) && (await gym.sessions.byId(linkedId))
      if (!linked) return { sessions, pastId: null }
      return Date.parse(linked.endsAt) > span.start
        ? { sessions: [...sessions, linked], pastId: null }
        : { sessions, pastId: linked.id }
    },
    { refinedBy: [linkedId] },
  )
  const sessions = listed?.sessions ?? []
  // A session that was chosen yesterday must be chosen anew.
  const sessionId = linkedId === listed?.pastId ? undefined : linkedId
  const { data: attended } = useLocalQuery(['attended', sessionId], async (gym) =>
    sessionId ? (await arrivalsAt(gym, sessionId)).length : 0,
  )
  const session = sessions.find(({ id }) => id === sessionId)
  function choose(next: Mode): void {
    if (next === mode) return
    const open = sessions.filter((each) => takesScans(each, now()))
    device
      .setPreference(preference, next)
      .catch((error: unknown) => toast(describeFailure(error).message, 'bad'))
    navigation.setParams({ sessionId: next === 'session' && open.length === 1 ? open[0]?.id : undefined })
  }

  return {
    target: mode !== 'session' ? { mode } : sessionId ? { mode, sessionId } : null,
    controls: (
      <>
        <Segmented label="Mode" options={MODES} value={mode} onChange={choose} />
        {mode === 'shift' && (
          <Text variant="small" color="muted">
            A shift needs a pass. To look someone up by name, choose Entry.
          </Text>
        )}
        {mode === 'session' && listed?.sessions.length === 0 && (
          <Banner message="No sessions today." detail="A trainer or the owner creates them under Sessions." />
        )}
        {mode === 'session' && sessions.length > 0 && (
          <Select
            label="Session"
            placeholder="Choose one to start scanning"
            hint={session && `${turnout(session, attended ?? 0)} scanned in`}
            options={sessions.map(({ id, title, startsAt }) => ({
              value: id,
              label: `${format.time(startsAt)} ${title}`,
            }))}
            value={sessionId}
            onChange={(id) => navigation.setParams({ sessionId: id })}
          />
        )}
      </>
    ),
  }
}
