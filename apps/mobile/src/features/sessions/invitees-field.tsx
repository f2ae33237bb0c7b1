import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { View } from 'react-native'
import { useLocalQuery } from '../../state/queries'
import { IconButton } from '../../ui/icon-button'
import { Row } from '../../ui/row'
import { SearchInput } from '../../ui/search-input'
import { Section } from '../../ui/section'
import { Text } from '../../ui/text'

const SUGGESTIONS = 5

export function InviteesField({
  ids,
  error,
  onChange,
}: {
  ids: string[]
  error?: string
  onChange(ids: string[]): void
}) {
  const [text, setText] = useState('')
  const { data } = useLocalQuery(
    ['invitees'],
    async ({ people }) => ({
      invited: await people.byIds(ids),
      found: text ? await people.search({ text }, { limit: SUGGESTIONS }) : [],
    }),
    { refinedBy: [ids, text] },
  )
  function invite(id: string): void {
    onChange([...ids, id])
    setText('')
  }

  return (
    <Section title="Invited">
      <SearchInput label="Search people" value={text} onChange={setText} />
      <View>
        {data?.found
          .filter(({ id }) => !ids.includes(id))
          .map(({ id, name }) => (
            <Row key={id} title={name} icon={Plus} onPress={() => invite(id)} />
          ))}
        {data?.invited.map(({ id, name }) => (
          <Row
            key={`invited ${id}`}
            title={name}
            trailing={
              <IconButton
                icon={X}
                label={`Remove ${name}`}
                onPress={() => onChange(ids.filter((other) => other !== id))}
              />
            }
          />
        ))}
      </View>
      {error ? (
        <Text role="alert" variant="small" color="bad">
          {error}
        </Text>
      ) : null}
    </Section>
  )
}
