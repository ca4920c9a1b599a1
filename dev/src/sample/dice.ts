const modulus = 2 ** 31 - 1;

/** Chance that repeats for the same seed: Park and Miller's generator. */
export class Dice {
  private state: number;

  constructor(seed: number) {
    this.state = ((seed * 2_654_435_761) % (modulus - 1)) + 1;
  }

  private roll(): number {
    this.state = (this.state * 48_271) % modulus;
    return this.state / modulus;
  }

  /** Both ends are included. */
  between = (least: number, most: number): number =>
    least + Math.floor(this.roll() * (most - least + 1));

  chance = (odds: number): boolean => this.roll() < odds;

  pick = <Item>(items: readonly Item[]): Item =>
    items[this.between(0, items.length - 1)] as Item;

  /** At most `count` items, none of them twice. */
  some = <Item>(items: readonly Item[], count: number): Item[] => [
    ...new Set(items.slice(0, count).map(() => this.pick(items))),
  ];

  id = (): string =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      this.between(0, 15).toString(16),
    );
}
