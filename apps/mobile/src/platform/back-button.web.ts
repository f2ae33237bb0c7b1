/** A page cannot turn a browser's Back button off. */
export function useBackButtonOff(): void {}
