import { isStale } from '@gym/client/gym/gym-state'
import { createSightingFilter } from '@gym/client/gym/held-codes'
import type { Person } from '@gym/domain/api/records'
import { useIsFocused } from '@react-navigation/native'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Search from 'lucide-react-native/icons/search'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { useState } from 'react'
import { View } from 'react-native'
import { useKeepAwake } from '../../platform/keep-awake'
import { useAction } from '../../state/action'
import { useDevice, useDeviceState } from '../../state/device'
import { useGym, useSyncStatus } from '../../state/gym'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { Chip } from '../../ui/chip'
import { IconButton } from '../../ui/icon-button'
import { Screen } from '../../ui/screen'
import { SearchInput } from '../../ui/search-input'
import { PeopleList } from '../people/people-list'
import { useTarget } from './use-target'
import { useVerdicts } from './use-verdicts'
import { VerdictOverlay } from './verdict-overlay'
import { Viewfinder } from './viewfinder'

export function ScannerScreen() {
  const device = useDevice()
  const { desk, now } = useGym()
  const status = useSyncStatus()
  const focused = useIsFocused()
  const muted = useDeviceState().preferences.muted === true
  const toggleMute = useAction(() => device.setPreference('muted', !muted))
  const { target, controls } = useTarget()
  const { shown, show } = useVerdicts(muted)
  const [isNewSighting] = useState(() => createSightingFilter(Date.now))
  const [lookUp, setLookUp] = useState<string | null>(null)
  useKeepAwake(focused)

  function onCode(code: string): void {
    if (target && isNewSighting(code)) show(desk.scan(code, target))
  }
  function choose({ id }: Person): void {
    setLookUp(null)
    // A shift needs a pass, so there a name is an entry.
    show(desk.choose(id, target?.mode === 'session' ? target : undefined))
  }

  return (
    <View style={{ flex: 1 }}>
      <Screen
        title="Scanner"
        scroll={false}
        actions={
          <>
            {status.offline && (
              <Chip tone="warn" icon={CloudOff} label={`Offline – ${status.pending} pending`} />
            )}
            <IconButton
              icon={muted ? VolumeX : Volume2}
              label={muted ? 'Unmute' : 'Mute'}
              onPress={toggleMute.onPress}
            />
          </>
        }
        footer={
          lookUp === null ? (
            <Button label="Look up by name" icon={Search} disabled={!target} onPress={() => setLookUp('')} />
          ) : (
            <Button label="Back to the camera" onPress={() => setLookUp(null)} />
          )
        }
      >
        {isStale(status, now()) && (
          <Banner
            tone="warn"
            message="Last synced over 24 hours ago."
            detail="Scanning still works. Connect to get recent changes."
          />
        )}
        {lookUp === null ? (
          <>
            {controls}
            <Viewfinder active={focused && target !== null} onCode={onCode} />
          </>
        ) : (
          <>
            <SearchInput label="Search people" value={lookUp} onChange={setLookUp} autoFocus />
            <PeopleList filter={{ text: lookUp }} onPress={choose} />
          </>
        )}
      </Screen>
      {shown && <VerdictOverlay {...shown} />}
    </View>
  )
}
