/** The task's arguments. Flags go on to the tool, and take their value after `=`. */
export function taskArguments(): { flags: string[]; paths: string[] } {
  const args = process.argv.slice(2)
  return {
    flags: args.filter((arg) => arg.startsWith('-')),
    paths: args.filter((arg) => !arg.startsWith('-')),
  }
}
