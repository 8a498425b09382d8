/** The Park–Miller generator. The same seed gives the same sequence. */
export class SeededRandom {
  private static readonly MODULUS = 2_147_483_647;
  private static readonly MULTIPLIER = 48_271;

  /** `state` must be a positive integer. */
  constructor(private state: number) {
    // The first value of a small seed is always close to 0.
    this.getFraction();
  }

  getFraction() {
    this.state = (this.state * SeededRandom.MULTIPLIER) % SeededRandom.MODULUS;
    return this.state / SeededRandom.MODULUS;
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number) {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  getBoolean(trueProbability = 0.5) {
    return this.getFraction() < trueProbability;
  }

  /** Returns undefined when `items` is empty. */
  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.getInteger(0, items.length - 1)];
  }
}
