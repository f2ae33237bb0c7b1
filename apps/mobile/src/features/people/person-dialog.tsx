import type { Person } from '@gym/domain/api/records'
import { useState, type ReactNode } from 'react'
import { Dialog } from '../../ui/dialog'
import { SearchInput } from '../../ui/search-input'
import { PeopleList } from './people-list'

interface PersonDialogProps {
  title: string
  actions?: ReactNode
  onChoose(personId: string): void
  onClose(): void
}

/** Finds one person, and closes. */
export function PersonDialog({ onChoose, ...dialog }: PersonDialogProps) {
  const [text, setText] = useState('')
  function choose({ id }: Person): void {
    dialog.onClose()
    onChoose(id)
  }
  return (
    <Dialog {...dialog} scroll={false}>
      <SearchInput label="Search people" autoFocus value={text} onChange={setText} />
      <PeopleList compact filter={{ text }} onPress={choose} />
    </Dialog>
  )
}
