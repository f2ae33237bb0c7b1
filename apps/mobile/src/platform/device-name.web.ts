// Order matters: Edge also claims to be Chrome, Chrome to be Safari, and Android to be Linux.
const browsers = { Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ }
const systems = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  ChromeOS: /CrOS/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  Linux: /Linux/,
}

const firstMatch = (patterns: Record<string, RegExp>): string | undefined =>
  Object.entries(patterns).find(([, pattern]) => pattern.test(navigator.userAgent))?.[0]

export function deviceName(): string {
  return `${firstMatch(browsers) ?? 'Browser'} on ${firstMatch(systems) ?? 'a computer'}`
}
