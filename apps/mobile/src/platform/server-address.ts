/** Null on phones, where the user types the address of the gym's server. */
export const serverAddress: string | null = null
