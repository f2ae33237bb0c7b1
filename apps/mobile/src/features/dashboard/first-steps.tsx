import CircleCheck from 'lucide-react-native/icons/circle-check'
import Printer from 'lucide-react-native/icons/printer'
import ScanLine from 'lucide-react-native/icons/scan-line'
import Upload from 'lucide-react-native/icons/upload'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { View } from 'react-native'
import { useNavigate } from '../../navigation/routes'
import { useLocalQuery } from '../../state/queries'
import { EmptyState } from '../../ui/empty-state'
import { Row } from '../../ui/row'
import { Section } from '../../ui/section'

export function FirstSteps() {
  const navigation = useNavigate()
  const members = useLocalQuery(['members'], ({ people }) => people.count({ role: 'member' })).data ?? 0
  return (
    <View style={{ width: '100%', maxWidth: 560, alignSelf: 'center' }}>
      <EmptyState icon={ScanLine} title="No check-ins yet." />
      <Section title="First steps" flush>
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
          icon={Printer}
          title="Print cards or send invitations"
          subtitle="Select people, and give each a pass"
          onPress={() => navigation.navigate('People', { selecting: 'yes' })}
        />
        <Row
          icon={ScanLine}
          title="Scan a pass"
          subtitle="With a camera, or a USB scanner"
          onPress={() => navigation.navigate('Scanner')}
        />
      </Section>
    </View>
  )
}
