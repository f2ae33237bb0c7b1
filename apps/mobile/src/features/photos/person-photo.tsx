import type { Person } from '@gym/domain/api/records'
import { useState } from 'react'
import { Button } from '../../ui/button'
import { Inline } from '../../ui/stack'
import { Photo, usePhoto } from './photo'
import { PhotoDialog } from './photo-dialog'

export function PersonPhoto({ person }: { person: Person }) {
  const photo = usePhoto(person)
  const [open, setOpen] = useState(false)
  return (
    <Inline gap="lg">
      <Photo uri={photo} name={person.name} size={88} />
      <Button label={photo ? 'Change photo' : 'Add photo'} onPress={() => setOpen(true)} />
      {open && <PhotoDialog personId={person.id} onClose={() => setOpen(false)} />}
    </Inline>
  )
}
