import type { Person } from '@gym/domain/api/records'
import { useIsFocused } from '@react-navigation/native'
import ScanLine from 'lucide-react-native/icons/scan-line'
import Search from 'lucide-react-native/icons/search'
import Tablet from 'lucide-react-native/icons/tablet'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useAction } from '../../state/action'
import { useDevice, useDeviceState } from '../../state/device'
import { useGym, useGymState, useKioskMode } from '../../state/gym'
import { Button } from '../../ui/button'
import { ConfirmProvider } from '../../ui/confirm'
import { KeepingKeyboard } from '../../ui/dialog'
import { EmptyState } from '../../ui/empty-state'
import { Screen } from '../../ui/screen'
import { SearchInput } from '../../ui/search-input'
import { Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { space } from '../../ui/theme'
import { LesserButton } from '../../ui/title-buttons'
import { useLayout } from '../../ui/use-layout'
import { AttendedBanner } from '../kiosk/attended-banner'
import { StartKioskDialog } from '../kiosk/start-kiosk-dialog'
import { PeopleList } from '../people/people-list'
import { FollowUpDialog } from './follow-up-dialog'
import { LossBanner, OfflineChip, RejectedBanner, StaleBanner } from './offline-notices'
import { RecentScans, type FollowUp } from './recent-scans'
import { useScanning } from './use-scanning'
import { useTarget } from './use-target'
import { Viewfinder } from './viewfinder'

const SHORT_SCREEN = 640

export function ScannerScreen() {
  if (useGym().storage !== 'temporary') return <Scanner />
  return (
    <Screen title="Scanner">
      <EmptyState
        icon={ScanLine}
        title="Scanning needs a normal window"
        message="This window stores nothing, like any private one, so scans that wait for a connection would be lost. Open the app in a normal window."
      />
    </Screen>
  )
}

function Scanner() {
  const gym = useGym()
  const gymName = useGymState().gym.name
  const focused = useIsFocused()
  const isKiosk = useKioskMode() !== 'off'
  const { wide } = useLayout()
  const { width, height } = useWindowDimensions()
  const styles = width > height ? sideBySide : stacked
  const { target, controls } = useTarget()
  const [lookUp, setLookUp] = useState<string | null>(null)
  const [followUp, setFollowUp] = useState<FollowUp | null>(null)
  const [startingKiosk, setStartingKiosk] = useState(false)
  const [typingReason, setTypingReason] = useState(false)
  const typing = lookUp !== null || typingReason
  const { onCode, show, overlay } = useScanning(target, { active: focused, typing })
  // The photo dialog needs the camera.
  const hasCamera = focused && target !== null && followUp?.kind !== 'photo'
  // A shift needs a pass.
  const takesNames = target !== null && target.mode !== 'shift'

  function choose({ id }: Person): void {
    setLookUp(null)
    if (target) show(gym.desk.choose(id, target))
  }

  function closeFollowUp(): void {
    setFollowUp(null)
    setTypingReason(false)
  }

  const toggle =
    lookUp === null
      ? { label: 'Look up by name', icon: Search, disabled: !takesNames, onPress: () => setLookUp('') }
      : { label: 'Back to the camera', icon: ScanLine, onPress: () => setLookUp(null) }
  // It sits under the thumb, unless that would take a short screen's room for the camera.
  const isBesideTitle = wide || height < SHORT_SCREEN

  const screen = (
    <Screen
      title="Scanner"
      subtitle={gymName}
      filled
      actions={
        <>
          {isBesideTitle && <LesserButton {...toggle} />}
          <MuteButton />
          {!isKiosk && (
            <LesserButton icon={Tablet} label="Kiosk mode" onPress={() => setStartingKiosk(true)} />
          )}
        </>
      }
      footer={!isBesideTitle && <Button {...toggle} />}
    >
      {isKiosk && <AttendedBanner />}
      <OfflineChip />
      <StaleBanner />
      <RejectedBanner />
      <LossBanner />
      {lookUp === null ? (
        <View style={styles.desk}>
          <Stack gap="md" style={styles.camera}>
            {controls}
            <Viewfinder
              active={hasCamera}
              onCode={onCode}
              otherwise={`A USB or Bluetooth scanner works without it${takesNames ? ', and so does looking up by name' : ''}.`}
            />
          </Stack>
          <RecentScans
            takesPhotos={!isKiosk}
            onFollowUp={setFollowUp}
            onStartInstead={(id) => show(gym.desk.startInstead(id))}
            style={styles.list}
          />
        </View>
      ) : (
        <>
          <SearchInput label="Search people" value={lookUp} onChange={setLookUp} autoFocus />
          <Text variant="small" color="muted">
            Choosing a name checks that person in.
          </Text>
          <PeopleList filter={{ text: lookUp }} onPress={choose} />
        </>
      )}
    </Screen>
  )

  return (
    <KeepingKeyboard value={lookUp === null}>
      {/* Questions are asked from here, where scans are still heard and a verdict can cover them. */}
      <ConfirmProvider>
        <KeepingKeyboard value={false}>{screen}</KeepingKeyboard>
        {followUp && (
          <FollowUpDialog {...followUp} onVerdict={show} onTyping={setTypingReason} onClose={closeFollowUp} />
        )}
        {startingKiosk && <StartKioskDialog onClose={() => setStartingKiosk(false)} />}
      </ConfirmProvider>
      {overlay}
    </KeepingKeyboard>
  )
}

function MuteButton() {
  const device = useDevice()
  const muted = useDeviceState().preferences.muted === true
  const { onPress } = useAction(() => device.setPreference('muted', !muted))
  return <LesserButton icon={muted ? VolumeX : Volume2} label={muted ? 'Unmute' : 'Mute'} onPress={onPress} />
}

const stacked = StyleSheet.create({
  desk: { flexGrow: 1, gap: space.md },
  camera: { flexGrow: 1 },
  list: { flexGrow: 1 },
})
const sideBySide = StyleSheet.create({
  desk: { flexGrow: 1, flexDirection: 'row', gap: space.xl, paddingBottom: space.xl },
  camera: { flex: 1 },
  list: { flex: 1 },
})
