const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')

/** Keeps Node's networking within reach of setup.ts, since Expo replaces it with calls to native code. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    this.global.nodeNetworking = {
      fetch,
      Headers,
      Request,
      Response,
      AbortController,
      AbortSignal,
      WritableStream,
    }
  }
}
