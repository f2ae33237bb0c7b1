import { Button, type ButtonProps } from './button'
import type { Glyph } from './icon'
import { IconButton } from './icon-button'
import { useLayout } from './use-layout'

type TitleButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> & { icon: Glyph }

/** A screen's main action, beside its title. It keeps its words unless the window is cramped. */
export function MainButton(props: TitleButtonProps & Pick<ButtonProps, 'busy'>) {
  return <Button {...props} variant="primary" iconOnly={useLayout().cramped} />
}

/** Any other action beside a title. It has words on a wide window only. */
export function LesserButton(props: TitleButtonProps) {
  return useLayout().wide ? <Button {...props} /> : <IconButton {...props} />
}
