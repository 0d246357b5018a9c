import { sumBy } from '@waypurse/core/collections';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 as createRandomUuid } from 'uuid';

/** The source of every choice in a run. */
export class Random {
  private readonly generator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  pickBoolean(truePercent = 50): boolean {
    return this.pickInteger(1, 100) <= truePercent;
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items.length === 0 ? undefined : items[this.pickInteger(0, items.length - 1)];
  }

  pickWeighted<Item>(choices: readonly (readonly [weight: number, item: Item])[]): Item {
    let remainingWeight = this.pickInteger(
      1,
      sumBy(choices, ([weight]) => weight),
    );
    for (const [weight, item] of choices) {
      remainingWeight -= weight;
      if (remainingWeight <= 0) return item;
    }
    throw new Error('choices must have a positive total weight');
  }

  generateId(): string {
    return createRandomUuid({ random: Uint8Array.from({ length: 16 }, () => this.pickInteger(0, 255)) });
  }
}
