import { Screen } from '../../ui/screen'
import { Text } from '../../ui/text'

export function ImportScreen() {
  return (
    <Screen title="Import people">
      <Text>Bring in your member list from a CSV, TSV or Excel file.</Text>
    </Screen>
  )
}
