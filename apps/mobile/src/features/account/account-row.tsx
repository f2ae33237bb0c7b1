import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useNavigate } from '../../navigation/routes'
import { useDeviceState } from '../../state/device'
import { Row } from '../../ui/row'

export function AccountRow() {
  const navigation = useNavigate()
  const { account } = useDeviceState()
  return (
    <Row
      icon={ShieldCheck}
      title="Account and security"
      subtitle={account?.email ?? undefined}
      onPress={() => navigation.navigate('Account')}
    />
  )
}
