const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Park–Miller generator. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = ((seed * 1_000_003) % (MODULUS - 1)) + 1;
  }

  /** Returns a number in [0, 1). */
  getFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return (this.state - 1) / (MODULUS - 1);
  }

  /** Returns an integer in [0, `limit`). */
  getInteger(limit: number): number {
    return Math.floor(this.getFraction() * limit);
  }

  getBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  pickItem<T>(items: readonly T[]): T {
    return items[this.getInteger(items.length)]!;
  }
}
