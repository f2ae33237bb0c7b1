import type { Person } from '@gym/domain/api/records'
import { useState, type ReactNode } from 'react'
import { Button } from '../../ui/button'
import { Inline, Stack } from '../../ui/stack'
import { Photo, usePhoto } from './photo'
import { PhotoDialog } from './photo-dialog'

/** The photo, and beside it `children` above the button that changes it. */
export function PersonPhoto({ person, children }: { person: Person; children: ReactNode }) {
  const photo = usePhoto(person)
  const [open, setOpen] = useState(false)
  return (
    <Inline gap="lg">
      <Photo uri={photo} name={person.name} size={88} />
      <Stack gap="md" align="flex-start" grow>
        {children}
        <Button label={photo ? 'Change photo' : 'Add photo'} onPress={() => setOpen(true)} />
      </Stack>
      {open && <PhotoDialog personId={person.id} onClose={() => setOpen(false)} />}
    </Inline>
  )
}
