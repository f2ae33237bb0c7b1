import { useDevice } from '../../state/device'
import { Screen } from '../../ui/screen'
import { GymForm } from './gym-form'

export function CreateGymScreen() {
  const device = useDevice()
  return (
    <Screen title="Create gym" subtitle="You will be its owner." width="narrow">
      <GymForm onSubmit={device.createGym} />
    </Screen>
  )
}
