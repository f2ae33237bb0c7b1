// Filled in by scripts/build-web.ts.
declare const STORAGE_WORKER_URL: string
declare const DECODER_WORKER_URL: string
declare const DATES_WORKER_URL: string
declare const PREVIEW_PATH: string
declare const BUILD_ID: string
declare const MEMBER_FILES: string[]
declare const STAFF_FILES: string[]

declare module '*.wasm' {
  const url: string
  export default url
}
