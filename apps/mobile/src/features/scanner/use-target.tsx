import type { Target } from '@gym/client/gym/desk'
import type { Mode } from '@gym/domain/scan'
import { useState, type ReactNode } from 'react'
import { useNavigate, useParams } from '../../navigation/routes'
import { useFormat } from '../../state/format'
import { useGym, useGymState } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { Banner } from '../../ui/banner'
import { Segmented } from '../../ui/segmented'
import { Select } from '../../ui/select'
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
  const { now } = useGym()
  const sessionId = useParams('Scanner')?.sessionId
  const [chosen, setChosen] = useState<Mode>('entry')
  const mode = sessionId ? 'session' : chosen
  const { data: sessions = [] } = useLocalQuery(['sessions today', sessionId], async (gym) => {
    const today = calendar.dayOf(gym.now())
    const all = await gym.sessions.during(calendar.spanOf({ from: today, to: today }))
    const listed = all.filter(({ status }) => status !== 'cancelled')
    const linked =
      sessionId && !listed.some(({ id }) => id === sessionId) && (await gym.sessions.byId(sessionId))
    return linked ? [...listed, linked] : listed
  })
  const { data: attended } = useLocalQuery(['attended', sessionId], async (gym) =>
    sessionId ? (await arrivalsAt(gym, sessionId)).length : 0,
  )
  const session = sessions.find(({ id }) => id === sessionId)
  function choose(next: Mode): void {
    if (next === mode) return
    const open = sessions.filter((each) => takesScans(each, now()))
    setChosen(next)
    navigation.setParams({ sessionId: next === 'session' && open.length === 1 ? open[0]?.id : undefined })
  }

  return {
    target: mode !== 'session' ? { mode } : sessionId ? { mode, sessionId } : null,
    controls: (
      <>
        <Segmented label="Mode" options={MODES} value={mode} onChange={choose} />
        {mode === 'session' && sessions.length === 0 && (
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
