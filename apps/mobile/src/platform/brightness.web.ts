// A page cannot set the brightness, but it can stop the screen from dimming.
export { useKeepAwake as useFullBrightness } from './keep-awake'
