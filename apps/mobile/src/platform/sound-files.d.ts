declare module '*.wav' {
  /** An asset number on phones, a URL in the browser. */
  const source: number | string
  export default source
}
