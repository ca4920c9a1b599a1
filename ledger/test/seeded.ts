import fc from 'fast-check';

/** Checks a property on the same cases in every run, so that a failure can be replayed. */
export const holds = (property, numRuns = 500) =>
  fc.assert(property, {seed: 4870, numRuns});
