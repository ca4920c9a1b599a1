/** Runs like the real one, from wherever it was last put. */
export class Clock {
  private offsetMs = 0;

  now = (): Date => new Date(Date.now() + this.offsetMs);

  set(moment: Date | string): void {
    this.offsetMs = new Date(moment).getTime() - Date.now();
  }

  advance(ms: number): void {
    this.offsetMs += ms;
  }

  reset(): void {
    this.offsetMs = 0;
  }
}
