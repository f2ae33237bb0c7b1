/** Sets the address that a reload opens, for a screen outside the navigator. Phones have none. */
export function showAddress(_path: string): void {}
