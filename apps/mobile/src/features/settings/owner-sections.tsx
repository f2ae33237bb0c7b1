import { updateGym } from '@gym/domain/api/gyms'
import Building from 'lucide-react-native/icons/building'
import Palette from 'lucide-react-native/icons/palette'
import Tablet from 'lucide-react-native/icons/tablet-smartphone'
import { useState } from 'react'
import { useNavigate } from '../../navigation/routes'
import { useGym, useGymState } from '../../state/gym'
import { Dialog } from '../../ui/dialog'
import { Row } from '../../ui/row'
import { Section } from '../../ui/section'
import { useToast } from '../../ui/toast'
import { GymForm } from '../gyms/gym-form'
import { ExportSection } from '../import/export-section'
import { MarkDialog } from './mark-dialog'

export function OwnerSections() {
  const navigation = useNavigate()
  const { gym } = useGymState()
  const [editing, setEditing] = useState<'gym' | 'mark' | null>(null)
  return (
    <>
      <Section title="Gym" flush>
        <Row
          icon={Building}
          title={gym.name}
          subtitle="Name, time zone and first day of the week"
          onPress={() => setEditing('gym')}
        />
        <Row
          icon={Palette}
          title="Logo and colour"
          subtitle="On passes, cards, invitations and the kiosk"
          onPress={() => setEditing('mark')}
        />
        <Row
          icon={Tablet}
          title="Devices"
          subtitle="See the scanners, and revoke a lost one"
          onPress={() => navigation.navigate('Scanners')}
        />
      </Section>
      <ExportSection />
      {editing === 'gym' && <GymDialog onClose={() => setEditing(null)} />}
      {editing === 'mark' && <MarkDialog onClose={() => setEditing(null)} />}
    </>
  )
}

function GymDialog({ onClose }: { onClose(): void }) {
  const { call } = useGym()
  const { gym } = useGymState()
  const toast = useToast()
  return (
    <Dialog title="Gym settings" onClose={onClose}>
      <GymForm
        gym={gym}
        onSubmit={(_, body) =>
          call(updateGym, { body })
            .then(onClose)
            .then(() => toast('Saved.'))
        }
      />
    </Dialog>
  )
}
