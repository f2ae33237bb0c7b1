import { useNavigate } from '../../navigation/routes'
import { useInvitation } from '../../state/invitation'
import { Button } from '../../ui/button'
import { AccountForm } from './account-form'

export function SignInScreen() {
  const navigation = useNavigate()
  const { invitation } = useInvitation()
  return (
    <AccountForm isNew={false}>
      <Button
        label="New here? Create account"
        variant={invitation ? 'secondary' : 'quiet'}
        onPress={() => navigation.navigate('SignUp')}
      />
    </AccountForm>
  )
}
