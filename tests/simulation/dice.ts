import { hash } from 'node:crypto'

/** The same seed gives the same throws on every machine. */
export function createDice(seed) {
  let throws = 0
  const digits = () => hash('sha256', `${seed} ${throws++}`)
  const below = (limit) => parseInt(digits().slice(0, 12), 16) % limit
  const pick = (choices) => choices[below(choices.length)]
  return {
    below,
    pick,
    chance: (percent) => below(100) < percent,
    weighted: (choices) => pick(choices.flatMap(([weight, choice]) => Array(weight).fill(choice))),
    uuid: () => digits().replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5'),
  }
}
