import type { Target } from '@gym/client/gym/desk'
import type { Mode } from '@gym/domain/scan'
import { useState, type ReactNode } from 'react'
import { useNavigate, useParams } from '../../navigation/routes'
import { useFormat } from '../../state/format'
import { useGymState } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { Segmented } from '../../ui/segmented'
import { Select } from '../../ui/select'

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
  const sessionId = useParams('Scanner')?.sessionId
  const [chosen, setChosen] = useState<Mode>('entry')
  const mode = sessionId ? 'session' : chosen
  const { data: sessions = [] } = useLocalQuery(['sessions today', sessionId], async (gym) => {
    const today = calendar.dayOf(gym.now())
    const listed = await gym.sessions.during(calendar.spanOf({ from: today, to: today }))
    const linked =
      sessionId && !listed.some(({ id }) => id === sessionId) && (await gym.sessions.byId(sessionId))
    return linked ? [...listed, linked] : listed
  })
  function choose(next: Mode): void {
    setChosen(next)
    if (next !== 'session') navigation.setParams({ sessionId: undefined })
  }

  return {
    target: mode !== 'session' ? { mode } : sessionId ? { mode, sessionId } : null,
    controls: (
      <>
        <Segmented label="Mode" options={MODES} value={mode} onChange={choose} />
        {mode === 'session' && (
          <Select
            label="Session"
            placeholder={sessions.length > 0 ? 'Choose a session to start scanning' : 'No sessions today'}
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
