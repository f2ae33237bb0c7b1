/** A phone has the whole app from the day it is installed. */
export function keepOffline(_audience: 'member' | 'staff'): void {}
