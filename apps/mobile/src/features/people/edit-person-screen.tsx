import { updatePerson } from '@gym/domain/api/people'
import { useNavigate, useParams } from '../../navigation/routes'
import { useGym } from '../../state/gym'
import { PersonForm } from './person-form'
import { PersonPage } from './person-page'

export function EditPersonScreen() {
  const { id } = useParams('EditPerson')
  const gym = useGym()
  const navigation = useNavigate()
  return (
    <PersonPage id={id} subtitle="Edit person" width="narrow">
      {(person) => (
        <PersonForm
          person={person}
          onSubmit={(_, body) =>
            gym.call(updatePerson, { params: { pid: id }, body }).then(() => navigation.goBack())
          }
        />
      )}
    </PersonPage>
  )
}
