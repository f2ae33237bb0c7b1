import { createInterface } from 'node:readline/promises'

/** With nobody at the terminal, the answer is no. */
export async function agrees(question: string): Promise<boolean> {
  if (!process.stdin.isTTY) return false
  const terminal = createInterface({ input: process.stdin, output: process.stderr })
  const reply = await terminal.question(`${question} [y/N] `).catch(() => '')
  terminal.close()
  return /^y/i.test(reply)
}
