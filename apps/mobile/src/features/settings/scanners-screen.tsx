import { listScanners, replacePassKey, revokeScanner, type Scanner } from '@gym/domain/api/scanners'
import { View } from 'react-native'
import { useAction } from '../../state/action'
import { useFormat } from '../../state/format'
import { useGym } from '../../state/gym'
import { useServerQuery } from '../../state/queries'
import { Button } from '../../ui/button'
import { Chip } from '../../ui/chip'
import { useConfirm } from '../../ui/confirm'
import { QueryState } from '../../ui/query-state'
import { Row } from '../../ui/row'
import { Screen } from '../../ui/screen'
import { Text } from '../../ui/text'
import { useToast } from '../../ui/toast'

const WHAT_A_NEW_KEY_DOES = 'Passes in the app are replaced; members’ printed cards keep working.'

export function ScannersScreen() {
  const query = useServerQuery(['scanners'], (gym) => gym.call(listScanners))
  return (
    <Screen title="Devices" width="narrow">
      <Text color="muted">
        These can scan passes for the gym. A device appears once an owner, a trainer or staff signs in on it.
        Revoke one that is lost or stolen.
      </Text>
      <QueryState query={query}>
        {({ devices }) => (
          <View>
            {devices.map((scanner) => (
              <ScannerRow key={scanner.id} {...scanner} />
            ))}
          </View>
        )}
      </QueryState>
      <ReplaceKey />
    </Screen>
  )
}

/** A thief can sign a scanner out after copying its key, which leaves no device to revoke. */
function ReplaceKey() {
  const { call } = useGym()
  const confirm = useConfirm()
  const toast = useToast()
  const replace = useAction(async () => {
    const question = { title: 'Replace the pass key?', message: WHAT_A_NEW_KEY_DOES, confirmLabel: 'Replace' }
    if (await confirm(question)) await call(replacePassKey).then(() => toast('The key was replaced.'))
  })
  return <Row title="Lost one that is not listed?" trailing={<Button label="Replace key" {...replace} />} />
}

function ScannerRow({ id, name, personName, lastSyncAt, scanOnly, isCaller }: Scanner) {
  const { call } = useGym()
  const format = useFormat()
  const confirm = useConfirm()
  const toast = useToast()
  const revoke = useAction(async () => {
    const sure = await confirm({
      title: `Revoke ${personName}’s ${name}?`,
      message: `It stops syncing, and scans waiting on it upload only if they sign in there again. ${WHAT_A_NEW_KEY_DOES}`,
      confirmLabel: 'Revoke',
      danger: true,
    })
    if (sure)
      await call(revokeScanner, { params: { deviceId: id } }).then(() => toast('The device was revoked.'))
  })

  return (
    <Row
      title={scanOnly ? `${name} (kiosk)` : name}
      subtitle={`${personName}\nSynced ${format.dateTime(lastSyncAt)}`}
      trailing={
        isCaller ? <Chip label="This device" /> : <Button label="Revoke" variant="danger" {...revoke} />
      }
    />
  )
}
