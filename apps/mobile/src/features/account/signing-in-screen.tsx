import { NotPossible } from '@gym/client/errors'
import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useNavigate } from '../../navigation/routes'
import { takeProviderReturn } from '../../platform/provider-page'
import { useInvitation } from '../../state/invitation'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { describeFailure } from '../../ui/failure'
import { Loading } from '../../ui/loading'
import { Screen } from '../../ui/screen'
import { useToast } from '../../ui/toast'
import { RETURNING, useProviderSignIn, type Attempt } from './use-provider-sign-in'

/** Where a browser comes back to from the provider. */
export function SigningInScreen() {
  const navigation = useNavigate()
  const toast = useToast()
  const { hold } = useInvitation()
  const { finish } = useProviderSignIn()
  const { mutate, error } = useMutation({
    mutationKey: RETURNING,
    async mutationFn() {
      const returned = takeProviderReturn<Attempt>()
      if (!returned) throw new NotPossible('That sign-in did not begin in this tab. Start again.')
      await finish(returned).catch((failure: unknown) => {
        if (!returned.kept.opened) throw failure
        hold(returned.kept.opened)
        toast(describeFailure(failure).message, 'bad')
      })
    },
  })
  useEffect(() => mutate(), [mutate])

  return (
    <Screen title="Signing in" subtitle="Gym Attendance" width="narrow">
      {error ? (
        <>
          <Banner tone="bad" message={describeFailure(error).message} />
          <Button label="Back to sign in" variant="primary" onPress={() => navigation.popToTop()} />
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  )
}
