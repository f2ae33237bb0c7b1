export const COLOURS = {
  ink: '#14264A',
  onInk: '#F3EEDF',
  muted: '#55607A',
  brass: '#D9B96A',
  code: '#000000',
  paper: '#FFFFFF',
}

export const CAPTION = 'Show this code at the door'
