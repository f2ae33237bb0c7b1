import { AccountForm } from './account-form'

export const SignUpScreen = () => <AccountForm isNew />
