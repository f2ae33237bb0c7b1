import { textOn } from '@gym/domain/gym-colour'
import Check from 'lucide-react-native/icons/check'
import { StyleSheet } from 'react-native'
import { ChoiceGroup } from '../../ui/choice-group'
import { Tappable } from '../../ui/tappable'
import { radius, space, themes, useTheme } from '../../ui/theme'

const SWATCHES = {
  'No colour': null,
  Black: '#111111',
  Blue: '#1D4ED8',
  Teal: '#0F5A6B',
  Forest: '#2F5233',
  Lime: '#C6F135',
  Yellow: '#FFD60A',
  Orange: '#F26B1D',
  Crimson: '#A3123A',
  Pink: '#F472B6',
  Purple: '#5B21B6',
  White: '#FFFFFF',
}

/** Colours to pick from, for an owner who does not know the code of theirs. */
export function Swatches({
  value,
  onChange,
}: {
  value: string | null
  onChange(colour: string | null): void
}) {
  const { colors } = useTheme()
  return (
    <ChoiceGroup role="radiogroup" arrowsChoose aria-label="Colours" style={styles.group}>
      {Object.entries(SWATCHES).map(([name, colour]) => {
        const paint = colour ?? themes.light.colors.nav
        return (
          <Tappable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={colour === value}
            highlight={null}
            onPress={() => onChange(colour)}
            style={[styles.swatch, { backgroundColor: paint, borderColor: colors.outline }]}
          >
            {colour === value && <Check aria-hidden color={textOn(paint)} />}
          </Tappable>
        )
      })}
    </ChoiceGroup>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  swatch: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: radius },
})
