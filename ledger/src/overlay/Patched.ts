const mostPatchedRows = 200;

/**
 * A big table and a few rows that stand in for, or beside, its own. It is copied
 * whole only when it is walked, so one more change costs the same at any size.
 */
export class Patched<Row> implements ReadonlyMap<string, Row> {
  private copy: Map<string, Row> | null = null;

  private constructor(
    readonly base: ReadonlyMap<string, Row>,
    readonly patch: Map<string, Row>,
    public size: number,
  ) {}

  /** A table with the same rows, which can be changed without changing this one. */
  static over<Row>(table: ReadonlyMap<string, Row>): Patched<Row> {
    if (!(table instanceof Patched)) {
      return new Patched(table, new Map(), table.size);
    }
    return table.patch.size > mostPatchedRows
      ? new Patched(table.whole, new Map(), table.size)
      : new Patched(table.base, new Map(table.patch), table.size);
  }

  set(key: string, row: Row): void {
    this.size += this.has(key) ? 0 : 1;
    this.patch.set(key, row);
    this.copy?.set(key, row);
  }

  get(key: string): Row | undefined {
    return this.patch.get(key) ?? this.base.get(key);
  }

  has(key: string): boolean {
    return this.patch.has(key) || this.base.has(key);
  }

  forEach(
    visit: (row: Row, key: string, table: ReadonlyMap<string, Row>) => void,
  ) {
    this.whole.forEach(visit);
  }

  keys() {
    return this.whole.keys();
  }

  values() {
    return this.whole.values();
  }

  entries() {
    return this.whole.entries();
  }

  [Symbol.iterator]() {
    return this.entries();
  }

  private get whole(): Map<string, Row> {
    if (!this.copy) {
      const copy = new Map(this.base);
      this.patch.forEach((row, key) => copy.set(key, row));
      this.copy = copy;
    }
    return this.copy;
  }
}
