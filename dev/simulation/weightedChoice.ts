import type { Random } from '../demo/random';

export type WeightedChoice<Result> = [weight: number, run: () => Result];

/** Calls one of the functions, with a probability proportional to its weight. */
export function runWeightedChoice<Result>(random: Random, choices: WeightedChoice<Result>[]): Result {
  return random.pickItem(choices.flatMap(([weight, run]) => Array<() => Result>(weight).fill(run)))();
}
