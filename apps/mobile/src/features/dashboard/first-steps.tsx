import CircleCheck from 'lucide-react-native/icons/circle-check'
import Printer from 'lucide-react-native/icons/printer'
import ScanLine from 'lucide-react-native/icons/scan-line'
import Upload from 'lucide-react-native/icons/upload'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import { useNavigate } from '../../navigation/routes'
import { useLocalQuery } from '../../state/queries'
import { Row } from '../../ui/row'
import { Section } from '../../ui/section'

/** Stays until the gym has both members and a check-in, since owners try their own pass first. */
export function FirstSteps({ hasCheckIns }: { hasCheckIns: boolean }) {
  const navigation = useNavigate()
  const members = useLocalQuery(['members'], ({ people }) => people.count({ role: 'member' })).data
  if (members === undefined || (hasCheckIns && members > 0)) return null
  return (
    <Section
      title="First steps"
      flush
      style={!hasCheckIns && { width: '100%', maxWidth: 560, alignSelf: 'center' }}
    >
      <Row
        icon={members > 0 ? CircleCheck : Upload}
        title="Import your members"
        subtitle={
          members > 0
            ? `${members.toLocaleString()} so far`
            : 'From a spreadsheet, or your old system’s export'
        }
        onPress={() => navigation.navigate('ImportPeople')}
      />
      {members === 0 && (
        <Row
          icon={UserPlus}
          title="Add your first member"
          subtitle="Or type them in, one by one"
          onPress={() => navigation.navigate('AddPerson')}
        />
      )}
      <Row
        icon={Users}
        title="Add staff and trainers"
        subtitle="Choose their role, then invite them"
        onPress={() => navigation.navigate('AddPerson')}
      />
      <Row
        icon={Printer}
        title="Print cards or send invitations"
        subtitle="Select people, and give each a pass"
        onPress={() => navigation.navigate('People', { selecting: 'yes' })}
      />
      <Row
        icon={hasCheckIns ? CircleCheck : ScanLine}
        title="Scan a pass"
        subtitle="With a camera, or a USB scanner"
        onPress={() => navigation.navigate('Scanner')}
      />
    </Section>
  )
}
