import { NotPossible } from '@gym/client/errors'
import { useMutation } from '@tanstack/react-query'
import Camera from 'lucide-react-native/icons/camera'
import { useState } from 'react'
import { View } from 'react-native'
import type { Shutter } from '../../platform/camera-types'
import { pickPicture } from '../../platform/pick-picture'
import { toPortrait } from '../../platform/portrait'
import { useGym } from '../../state/gym'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { describeFailure } from '../../ui/failure'
import { Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { usePerson } from '../people/use-person'
import { Viewfinder } from '../scanner/viewfinder'
import { Photo, usePhoto } from './photo'

const SIDE = 248

type Step = 'showing' | 'aiming' | 'removing'

export function PhotoDialog({ personId, onClose }: { personId: string; onClose(): void }) {
  const { photos } = useGym()
  const { data: person = null } = usePerson(personId)
  const photo = usePhoto(person)
  const [shutter, setShutter] = useState<Shutter | null>(null)
  const [step, setStep] = useState<Step>('showing')
  const work = useMutation({
    mutationFn: (job: () => Promise<void>) => job(),
    onSuccess: () => setStep('showing'),
  })
  const doing = (job: () => Promise<void>) => ({ busy: work.isPending, onPress: () => work.mutate(job) })

  async function keep(picture: string | null | undefined): Promise<void> {
    if (!picture) return
    const portrait = await toPortrait(picture).catch((cause: unknown) => {
      throw new NotPossible('That file could not be read as a picture. Try a JPEG or a PNG.', { cause })
    })
    await photos.set(personId, portrait)
  }

  const cancel = <Button label="Cancel" onPress={() => setStep('showing')} />
  const actions = {
    showing: (
      <>
        <Button label="Take photo" icon={Camera} variant="primary" onPress={() => setStep('aiming')} />
        <Button label="Choose a picture" {...doing(async () => keep(await pickPicture()))} />
        {photo && <Button label="Remove" variant="quiet" onPress={() => setStep('removing')} />}
      </>
    ),
    aiming: (
      <>
        <Button
          label="Take it"
          disabled={!shutter}
          icon={Camera}
          variant="primary"
          {...doing(async () => keep(await shutter?.takePicture()))}
        />
        {cancel}
      </>
    ),
    removing: (
      <>
        <Button label="Remove photo" variant="danger" {...doing(() => photos.remove(personId))} />
        {cancel}
      </>
    ),
  }

  return (
    <Dialog title={person?.name ?? 'Photo'} onClose={onClose}>
      <Stack align="center">
        {step === 'aiming' ? (
          <View style={{ width: SIDE, minHeight: SIDE }}>
            <Viewfinder active shutter={setShutter} otherwise="You can choose a picture instead." />
          </View>
        ) : (
          <Photo uri={photo} name={person?.name} size={SIDE} />
        )}
        <Text variant="small" color="muted" align="center">
          {step === 'removing'
            ? 'It is erased from the server and from every scanner.'
            : 'It is shown with each scan, so that a borrowed pass is noticed.'}
        </Text>
      </Stack>
      {work.error && <Banner tone="bad" message={describeFailure(work.error).message} />}
      <Stack gap="sm">{actions[step]}</Stack>
    </Dialog>
  )
}
