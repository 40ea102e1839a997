import {
  mersenne,
  type RandomGenerator,
  unsafeUniformIntDistribution,
} from "pure-rand";
import { v4 as formatUuid } from "uuid";

/** The source of every choice in a run, so that a seed reproduces it. */
export class Random {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both bounds are inclusive. */
  generateInteger(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, this.generator);
  }

  readonly generateFraction = (): number =>
    this.generateInteger(0, 999_999) / 1_000_000;

  generateBoolean(probability = 0.5): boolean {
    return this.generateFraction() < probability;
  }

  generateText(): string {
    return `T${this.generateInteger(0, 999_999_999)}`;
  }

  generateAmount(): string {
    return (this.generateInteger(100, 50_000) / 100).toFixed(2);
  }

  readonly generateUuid = (): string =>
    formatUuid({
      random: Uint8Array.from({ length: 16 }, () =>
        this.generateInteger(0, 255),
      ),
    });

  pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new Error("items is empty");
    return items[this.generateInteger(0, items.length - 1)] as Item;
  }

  pickWeightedItem<Item extends { weight: number }>(
    items: readonly Item[],
  ): Item {
    return this.pickItem(
      items.flatMap((item) => Array<Item>(item.weight).fill(item)),
    );
  }

  /** Resolves after up to `maxDelayMs` on the simulated clock. */
  waitUpTo(maxDelayMs: number): Promise<void> {
    const delayMs = this.generateInteger(0, maxDelayMs);
    return new Promise((resolve) => setTimeout(resolve, delayMs));
  }
}
