import { createPerson } from '@gym/domain/api/people'
import { useNavigate } from '../../navigation/routes'
import { useGym } from '../../state/gym'
import { Screen } from '../../ui/screen'
import { PersonForm } from './person-form'

export function AddPersonScreen() {
  const gym = useGym()
  const navigation = useNavigate()
  return (
    <Screen title="Add person" width="narrow">
      <PersonForm
        onSubmit={(body) =>
          gym
            .call(createPerson, { body })
            .then(({ person }) => navigation.replace('Person', { id: person.id }))
        }
      />
    </Screen>
  )
}
