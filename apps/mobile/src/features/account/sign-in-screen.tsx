import { useNavigate } from '../../navigation/routes'
import { Button } from '../../ui/button'
import { AccountForm } from './account-form'

export function SignInScreen() {
  const navigation = useNavigate()
  return (
    <AccountForm isNew={false}>
      <Button
        label="New here? Create account"
        variant="quiet"
        onPress={() => navigation.navigate('SignUp')}
      />
    </AccountForm>
  )
}
