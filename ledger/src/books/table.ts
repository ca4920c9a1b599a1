/** Rows by key, with a note of which changed and a way to take the latest changes back. */
export class Table<Row extends object> {
  private readonly keyOf: (row: Row) => string;
  private readonly rows = new Map<string, Row>();
  private readonly changedKeys = new Set<string>();
  private readonly before = new Map<string, Row | undefined>();

  constructor(keyOf: (row: Row) => string, rows: readonly Row[]) {
    this.keyOf = keyOf;
    rows.forEach(row => this.rows.set(keyOf(row), row));
  }

  get(key: string): Readonly<Row> | undefined {
    return this.rows.get(key);
  }

  put(row: Row): Readonly<Row> {
    const key = this.keyOf(row);
    if (!this.before.has(key)) {
      this.before.set(key, this.rows.get(key));
    }
    this.rows.set(key, row);
    return row;
  }

  all(): Readonly<Row>[] {
    return [...this.rows.values()];
  }

  keep(): void {
    this.before.forEach((_row, key) => this.changedKeys.add(key));
    this.before.clear();
  }

  undo(): void {
    this.before.forEach((row, key) =>
      row ? this.rows.set(key, row) : this.rows.delete(key),
    );
    this.before.clear();
  }

  /** The rows that have changed since they were last taken. */
  takeChanged(): Row[] {
    const rows = [...this.changedKeys].map(key => this.rows.get(key)!);
    this.changedKeys.clear();
    return rows;
  }
}
