const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park–Miller generator. `seed` is a positive integer. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    // The first output of a small seed is close to zero, so it is skipped.
    this.state = (seed * MULTIPLIER) % MODULUS;
  }

  /** Returns a number in [0, 1). */
  drawFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  /** Returns an integer in [0, `limit`). */
  drawInteger(limit: number): number {
    return Math.floor(this.drawFraction() * limit);
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(items.length)];
    if (item === undefined) throw new Error('items is empty');
    return item;
  }
}
