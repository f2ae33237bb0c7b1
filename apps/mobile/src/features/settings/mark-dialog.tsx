import { NotPossible } from '@gym/client/errors'
import { logoUriOf } from '@gym/client/gym/logo-cache'
import { gymColour, updateGym } from '@gym/domain/api/gyms'
import { removeLogo, setLogo } from '@gym/domain/api/logos'
import { MINUTE } from '@gym/domain/time'
import { useMutation } from '@tanstack/react-query'
import ImageIcon from 'lucide-react-native/icons/image'
import { useWatch } from 'react-hook-form'
import { toLogoFile } from '../../platform/logo-file'
import { pickPicture } from '../../platform/pick-picture'
import { useGym, useGymState } from '../../state/gym'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { useConfirm } from '../../ui/confirm'
import { Dialog } from '../../ui/dialog'
import { describeFailure } from '../../ui/failure'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { GymBand } from '../../ui/gym-band'
import { Inline, Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { radius, useTheme } from '../../ui/theme'
import { useToast } from '../../ui/toast'
import { Swatches } from './swatches'

export function MarkDialog({ onClose }: { onClose(): void }) {
  const { call } = useGym()
  const state = useGymState()
  const { colors } = useTheme()
  const toast = useToast()
  const form = useForm(gymColour, { colour: state.gym.colour ?? null })
  const typed = gymColour.safeParse(useWatch({ control: form.control })).data
  const { colour } = typed ?? state.gym

  async function save(_: unknown, body: Partial<NonNullable<typeof typed>>): Promise<void> {
    await call(updateGym, { body })
    onClose()
    toast('Saved.')
  }

  return (
    <Dialog title="Logo and colour" onClose={onClose}>
      <Text variant="small" color="muted">
        This heads your passes, cards, invitations and kiosk.
      </Text>
      <GymBand
        gym={{ ...state.gym, colour: colour ?? undefined }}
        logoUri={logoUriOf(state)}
        style={{ borderRadius: radius, borderWidth: 1, borderColor: colors.outline }}
      />
      <LogoButtons />
      <Form form={form} submitLabel="Save" onSubmit={save}>
        <Swatches
          value={colour ?? null}
          onChange={(picked) => form.setValue('colour', picked, { shouldDirty: true, shouldValidate: true })}
        />
        <TextField
          control={form.control}
          name="colour"
          label="Colour code"
          kind="code"
          placeholder="#1F6F8B"
          optional
        />
      </Form>
    </Dialog>
  )
}

function LogoButtons() {
  const { call } = useGym()
  const { logo } = useGymState().gym
  const confirm = useConfirm()
  const work = useMutation({ mutationFn: (job: () => Promise<void>) => job() })
  const doing = (job: () => Promise<void>) => ({ busy: work.isPending, onPress: () => work.mutate(job) })

  async function choose(): Promise<void> {
    const picture = await pickPicture()
    if (!picture) return
    const file = await toLogoFile(picture).catch((cause: unknown) => {
      throw new NotPossible('That file could not be read as a picture. Try a PNG or a JPEG.', { cause })
    })
    await call(setLogo, { file, timeout: MINUTE })
  }

  async function remove(): Promise<void> {
    const message = 'Passes will show only the name of the gym.'
    if (await confirm({ title: 'Remove the logo?', message, confirmLabel: 'Remove', danger: true }))
      await call(removeLogo)
  }

  return (
    <Stack gap="xs">
      <Inline wrap>
        <Button label={logo ? 'Change logo' : 'Choose a logo'} icon={ImageIcon} {...doing(choose)} />
        {logo && <Button label="Remove logo" variant="quiet" {...doing(remove)} />}
      </Inline>
      <Text variant="small" color="muted">
        A PNG or a JPEG, wide or square. It is saved as you choose it.
      </Text>
      {work.error && <Banner tone="bad" message={describeFailure(work.error).message} />}
    </Stack>
  )
}
